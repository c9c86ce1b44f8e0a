module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { alias: { '@app': `${__dirname}/app` } }],
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
