module.exports = {
  presets: [
    // React Native's own preset, and what Expo's modules need on top of it. Only Expo's own
    // bundler tells it the engine, and without that it rewrites every class and async function.
    ['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }],
  ],
  plugins: [
    './inlineIcons.cjs',
    'react-native-paper/babel',
    [
      'module-resolver',
      // It would warn of every TypeScript file, which Node cannot resolve and Metro can.
      { alias: { '@app': `${__dirname}/app` }, loglevel: 'silent' },
    ],
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
