// Every file of these is a package export, so entries are checked too.
const library = { includeEntryExports: true };

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreIssues: {
    // Tooling uses the workspaces and their libraries, at the versions that they pin.
    '{bench,dev,test}/**': ['unlisted'],
    // Knip misreads the `rootDir` of Jest's projects.
    'test/screens/jest.config.cjs': ['unresolved'],
    // One export there is only for the compiler to check.
    'bench/routes/tables.ts': ['exports'],
  },
  workspaces: {
    '.': {
      entry: ['dev/web/main.tsx', 'test/**/*.{test,service}.{ts,tsx}'],
      jest: 'test/screens/jest.config.cjs',
      playwright: 'test/browser/playwright.config.ts',
      storybook: {
        config: 'dev/stories/main.ts',
        entry: 'dev/stories/{manager.ts,preview.tsx}',
      },
    },
    App: {
      entry: [
        'web/{,shop/}main.tsx',
        'web/public/*.js',
        '**/*.{test,stories}.{ts,tsx}',
      ],
      paths: { '@app/*': ['./app/*'] },
      // Only its modules are used.
      expo: false,
      // Reanimated's native runtime, and the preset that Metro loads by itself.
      ignoreDependencies: [
        'react-native-worklets',
        '@react-native/babel-preset',
      ],
    },
    Data: library,
    'packages/integration-*': library,
    'packages/server': {
      ...library,
      entry: ['bin/*.ts'],
      // Only its font files are read.
      ignoreDependencies: ['@expo-google-fonts/roboto'],
    },
  },
};
