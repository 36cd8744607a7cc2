// `plugins` and `locales` only affect the native projects, which are generated from the root config.
const { plugins, locales, ...config } = require('../app.config');

module.exports = { ...config, web: { ...config.web, favicon: `../${config.web.favicon}` } };
