import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withFinalizedMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { writeIfChanged } from '../../scripts/writeIfChanged';
import { ANDROID_WIDGET_NAMES } from '../../src/widget/constants';

const RECEIVER_CLASS = 'WidgetAlarmReceiver';

/** Broadcasts after which the alarm is cancelled, is due at another instant, or the text differs. */
const SYSTEM_ACTIONS = [
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
  'android.intent.action.LOCALE_CHANGED',
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
];

const withReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const receiverName = `.widget.${RECEIVER_CLASS}`;
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== receiverName),
      {
        $: { 'android:name': receiverName, 'android:exported': 'false' },
        'intent-filter': [
          { action: SYSTEM_ACTIONS.map((name) => ({ $: { 'android:name': name } })) },
        ],
      },
    ];
    return mod;
  });

/** A finalized mod, because it replaces the empty provider classes that the library generates. */
const withJavaSources: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    (mod) => {
      const packageName = `${mod.android?.package}.widget`;
      const widgetNames = Object.values(ANDROID_WIDGET_NAMES);
      const outputDirectory = join(
        mod.modRequest.platformProjectRoot,
        'app/src/main/java',
        ...packageName.split('.'),
      );
      const writeClass = (className: string, templateName: string): void => {
        const source = readFileSync(join(__dirname, `${templateName}.java.template`), 'utf8')
          .replace('{{packageName}}', packageName)
          .replace('{{className}}', className)
          .replace('{{widgetNames}}', widgetNames.map((name) => `"${name}"`).join(', '));
        writeIfChanged(join(outputDirectory, `${className}.java`), source);
      };
      writeClass(RECEIVER_CLASS, RECEIVER_CLASS);
      for (const widgetName of widgetNames) writeClass(widgetName, 'WidgetProvider');
      return mod;
    },
  ]);

/** Updates the widgets at 23:00 and midnight; the periodic update can be 30 minutes late. */
export const withWidgetAlarm: ConfigPlugin = (config) =>
  withPlugins(config, [
    withReceiver,
    withJavaSources,
    [AndroidConfig.Permissions.withPermissions, ['android.permission.RECEIVE_BOOT_COMPLETED']],
  ]);
