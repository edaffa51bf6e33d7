const { createTransformer } = require('babel-jest').default;
const { presets, plugins } = require('../babel.config.js');

// Metro loads a library's module when it is first used. Doing so here too
// spares compiling and running most of them.
module.exports = createTransformer({
  configFile: false,
  presets: presets.map(preset => [
    preset,
    { lazyImportExportTransform: () => true },
  ]),
  plugins,
});
