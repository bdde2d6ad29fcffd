const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

/** Configures an Expo root under `dev/` to watch the repository and transform as production does. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
  return config;
};
