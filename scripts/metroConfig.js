const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The bundler configuration shared by the release root and the dev root. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // By default each Chinese character becomes a six-byte escape, which slows parsing at start-up.
  config.transformer.minifierConfig.output.ascii_only = false;
  return withNativeWind(config, { input: path.join(__dirname, '../src/global.css') });
}

module.exports = { createMetroConfig };
