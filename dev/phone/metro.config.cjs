const appConfig = require('../../apps/mobile/metro.config');

// A debug build asks Metro for `index` in the project root, which is now the dev entry point.
module.exports = { ...appConfig, projectRoot: __dirname };
