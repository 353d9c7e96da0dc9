const appConfig = require('../../apps/mobile/metro.config');

module.exports = {
  ...appConfig,
  // A debug build asks Metro for `index` in the project root, which is now the dev entry point.
  projectRoot: __dirname,
  // Assets outside the project root have ".." in their path, which survives only in a query.
  transformer: { ...appConfig.transformer, publicPath: '/assets/?unstable_path=.' },
};
