const os = require('node:os');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module is evaluated when it is first used, so start-up skips the screens that are not shown.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// By default Metro uses only one of two cores.
config.maxWorkers = os.availableParallelism();
// Without `module`, @hookform/resolvers adds a second, CommonJS copy of react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]\.(venv|mypy_cache|data)[\\/]/,
].flat();

module.exports = config;
