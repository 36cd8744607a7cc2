const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The bundler configuration shared by the release root and the dev root. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate a module on first use, so start-up runs only what Today needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, { input: path.join(__dirname, '../src/global.css') });
}

module.exports = { createMetroConfig };
