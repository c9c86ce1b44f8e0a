module.exports = {
  // React Native's own preset, and what Expo's modules need on top of it.
  presets: ['babel-preset-expo'],
  plugins: [
    './inlineIcons.cjs',
    [
      'module-resolver',
      // It would warn of every TypeScript file, which Node cannot resolve and Metro can.
      { alias: { '@app': `${__dirname}/app` }, loglevel: 'silent' },
    ],
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
