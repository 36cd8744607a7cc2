import { AndroidConfig, withPlugins, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';
import nativeStrings from '../../src/locales/en/native.json';
import { ANDROID_WIDGET_NAMES } from '../../src/widget/constants';
import { withWidgetAlarm } from './withWidgetAlarm';

const DEFAULT_STRINGS = nativeStrings.android;

const SHARED_OPTIONS = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60 * 1000,
} as const;

const WIDGETS: Widget[] = [
  {
    ...SHARED_OPTIONS,
    name: ANDROID_WIDGET_NAMES.small,
    label: '@string/widget_sinansmall_label',
    description: DEFAULT_STRINGS.widget_sinansmall_description,
    previewImage: './src/widget/images/preview-small.png',
    minWidth: '110dp',
    targetCellWidth: 2,
  },
  {
    ...SHARED_OPTIONS,
    name: ANDROID_WIDGET_NAMES.medium,
    label: '@string/widget_sinanmedium_label',
    description: DEFAULT_STRINGS.widget_sinanmedium_description,
    previewImage: './src/widget/images/preview-medium.png',
    minWidth: '250dp',
    targetCellWidth: 4,
  },
];

/** Adds the labels, and removes the library's `translatable="false"` from the descriptions. */
const withPickerStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(DEFAULT_STRINGS)
      .filter(([name]) => name.startsWith('widget_'))
      .map(([name, value]) => AndroidConfig.Resources.buildResourceItem({ name, value }));
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

export const withAndroidWidgets: ConfigPlugin = (config) =>
  // Mods run in reverse order of registration, so the library's run first.
  withPlugins(config, [
    withWidgetAlarm,
    withPickerStrings,
    ['react-native-android-widget', { widgets: WIDGETS }],
  ]);
