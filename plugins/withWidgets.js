const { withPlugins } = require('expo/config-plugins');
const tsx = require('tsx/cjs/api');

const { withAndroidWidgets } = tsx.require('./widget/withAndroidWidgets.ts', __filename);
const { withIosWidget } = tsx.require('./widget/withIosWidget.ts', __filename);

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withPlugins(config, [withAndroidWidgets, withIosWidget]);
