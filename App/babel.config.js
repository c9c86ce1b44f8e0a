module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module-resolver',
      // It would warn of every TypeScript file, which Node cannot resolve and Metro can.
      { alias: { '@app': `${__dirname}/app` }, loglevel: 'silent' },
    ],
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
