import '@fontsource-variable/inter/wght.css';
import '../../App/web/page.css';

import type { Preview } from '@storybook/react-native-web-vite';

import { createI18n, languageNames } from '@app/locales/createI18n';

import { browser } from '../../App/web/browser';
import { startKeyboard } from '../../App/web/keyboard';
import Stage from './Stage';

startKeyboard();

const switchOf = (
  icon: 'globe' | 'mirror',
  titles: Record<string, string>,
) => ({
  toolbar: {
    icon,
    dynamicTitle: true,
    items: Object.entries(titles).map(([value, title]) => ({ value, title })),
  },
});

export default {
  globalTypes: {
    appearance: switchOf('mirror', { light: 'Light', dark: 'Dark' }),
    language: switchOf('globe', languageNames),
  },
  initialGlobals: { appearance: 'light', language: 'en' },
  parameters: { layout: 'fullscreen' },
  loaders: async ({ globals }) => ({
    i18n: await createI18n(globals.language),
  }),
  decorators: (Story, { globals, loaded, parameters }) => (
    <div style={{ display: 'flex', height: '100vh' }}>
      <Stage
        device={browser}
        appearance={globals.appearance}
        i18n={loaded.i18n}
        isScreen={parameters.isScreen}
      >
        <Story />
      </Stage>
    </div>
  ),
} satisfies Preview;
