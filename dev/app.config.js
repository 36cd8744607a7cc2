// Plugins shape the native projects, which only the root builds.
const { plugins, ...config } = require('../app.config');

module.exports = { ...config, web: { ...config.web, favicon: `../${config.web.favicon}` } };
