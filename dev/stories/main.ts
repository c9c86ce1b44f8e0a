import type { StorybookConfig } from '@storybook/react-native-web-vite';
import { mergeConfig } from 'vite';

import { folder } from '../../App/web/bundling.mts';
import { worklets } from '../../App/web/worklets.mts';

const stories = folder('../app/components/**/*.stories.tsx');

export default {
  framework: '@storybook/react-native-web-vite',
  stories: [stories],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  features: {
    actions: false,
    backgrounds: false,
    controls: false,
    interactions: false,
    sidebarOnboardingChecklist: false,
  },
  typescript: { reactDocgen: false },
  viteFinal: config =>
    mergeConfig(config, {
      plugins: [worklets()],
      optimizeDeps: {
        // Or the page reloads each time that a story needs another library.
        entries: [stories],
        rolldownOptions: { plugins: [worklets()] },
      },
      resolve: { alias: { '@app': folder('../app') } },
    }),
} satisfies StorybookConfig;
