const appConfig = require('../../App/metro.config.js');

module.exports = {
  ...appConfig,
  transformerPath: require.resolve('./transformOnce.cjs'),
};
