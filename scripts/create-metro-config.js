const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the phone app, the web account and the preview share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite runs on WebAssembly in a browser.
  config.resolver.assetExts.push('wasm');
  config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\.venv[\\/]/].flat();
  // Inline requires evaluate a module on first use, which keeps later screens out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
