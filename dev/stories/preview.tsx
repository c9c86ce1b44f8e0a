import '@fontsource-variable/inter/wght.css';
import '../../App/web/page.css';

import type { Preview } from '@storybook/react-native-web-vite';

import { languageNames } from '@app/locales/createI18n';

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
  decorators: (Story, { globals, parameters }) => (
    <div style={{ display: 'flex', height: '100vh' }}>
      <Stage
        device={browser}
        appearance={globals.appearance}
        language={globals.language}
        isScreen={parameters.isScreen}
      >
        <Story />
      </Stage>
    </div>
  ),
} satisfies Preview;
