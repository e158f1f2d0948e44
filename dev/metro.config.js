const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// The app's source is in the parent directory, which Metro does not watch by default.
config.watchFolders = [path.resolve(__dirname, '..')];
config.maxWorkers = rootConfig.maxWorkers;
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;
config.resolver.resolverMainFields = rootConfig.resolver.resolverMainFields;
config.resolver.blockList = rootConfig.resolver.blockList;

module.exports = config;
