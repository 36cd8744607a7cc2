import { once } from 'node:events';
import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { spawnExpo } from '../scripts/expo';

const ANDROID_MAIN = 'android/app/src/main';
const JAVA_DIRECTORY = `${ANDROID_MAIN}/java/app/sinan/almanac/widget`;
const TARGET_DIRECTORY = 'ios/ExpoWidgetsTarget';

let projectRoot;
let manifest;
let application;
let xcodeProject;

const readOutput = (path) => readFileSync(join(projectRoot, path), 'utf8');
const readCompactXml = (path) => readOutput(path).replace(/>\s+</g, '><');
const getName = (element) => element.$['android:name'];
const getReceiver = (name) => application.receiver.find((receiver) => getName(receiver) === name);
const getActions = (receiver) => receiver['intent-filter'][0].action.map(getName);
const getPermissions = ({ isBlocked }) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map((permission) => getName(permission).replace('android.permission.', ''))
    .sort();

beforeAll(async () => {
  projectRoot = mkdtempSync(join(tmpdir(), 'sinan-prebuild-'));
  // Prebuild may rewrite these files, so they are copied. It only reads the directories.
  for (const file of ['app.config.js', 'package.json']) copyFileSync(file, join(projectRoot, file));
  for (const directory of ['assets', 'node_modules', 'plugins', 'src']) {
    symlinkSync(resolve(directory), join(projectRoot, directory), 'junction');
  }
  const prebuild = spawnExpo(['prebuild', '--no-install'], { cwd: projectRoot, env: { CI: '1' } });
  const [exitCode] = await once(prebuild, 'exit');
  if (exitCode !== 0) throw new Error(`expo prebuild exited with code ${exitCode}`);

  const manifestPath = join(projectRoot, ANDROID_MAIN, 'AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  [application] = manifest.application;
  xcodeProject = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
}, 300_000);

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('Android project', () => {
  describe.each([
    ['SinanSmall', 2],
    ['SinanMedium', 4],
  ])('%s', (widgetName, columnCount) => {
    const providerPath = `${ANDROID_MAIN}/res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`;

    it('has a widget receiver', () => {
      expect(getActions(getReceiver(`.widget.${widgetName}`))).toContain(
        'android.appwidget.action.APPWIDGET_UPDATE',
      );
    });

    it(`spans ${columnCount} columns`, () => {
      expect(readOutput(providerPath)).toContain(`android:targetCellWidth="${columnCount}"`);
    });

    it('updates every 30 minutes', () => {
      expect(readOutput(providerPath)).toContain('android:updatePeriodMillis="1800000"');
    });

    it('schedules the alarm from its provider class', () => {
      expect(readOutput(`${JAVA_DIRECTORY}/${widgetName}.java`)).toMatch(
        new RegExp(`class ${widgetName} extends RNWidgetProvider .*scheduleNextAlarm`, 's'),
      );
    });
  });

  it('declares the alarm receiver for reboot, app update, clock change and zone change', () => {
    expect(getActions(getReceiver('.widget.WidgetAlarmReceiver'))).toEqual(
      expect.arrayContaining([
        'android.intent.action.BOOT_COMPLETED',
        'android.intent.action.MY_PACKAGE_REPLACED',
        'android.intent.action.TIME_SET',
        'android.intent.action.TIMEZONE_CHANGED',
      ]),
    );
  });

  it('generates the alarm receiver class for both widgets', () => {
    const source = readOutput(`${JAVA_DIRECTORY}/WidgetAlarmReceiver.java`);
    expect(source).toContain('package app.sinan.almanac.widget;');
    expect(source).toContain('WIDGET_NAMES = { "SinanSmall", "SinanMedium" };');
  });

  it('exports no receiver', () => {
    expect(application.receiver.filter(({ $ }) => $['android:exported'] !== 'false')).toEqual([]);
  });

  it('registers the sinan:// scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest({ manifest })).toContain('sinan');
  });

  it('disables backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('requests only the expected permissions', () => {
    expect(getPermissions({ isBlocked: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('blocks the permissions that libraries add and the app does not use', () => {
    expect(getPermissions({ isBlocked: true })).toEqual([
      'ACTIVITY_RECOGNITION',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  describe.each([
    ['values', 'Sinan', 'Wealth direction'],
    ['values-b+zh+Hant', '司南黃曆', '今日財神'],
    ['values-b+zh+Hans', '司南黄历', '今日财神'],
  ])('%s', (resourceDirectory, appName, widgetLabel) => {
    const getString = (name) =>
      readOutput(`${ANDROID_MAIN}/res/${resourceDirectory}/strings.xml`).match(
        `<string name="${name}">"?(.*?)"?</string>`,
      )?.[1];

    it('localises the app name', () => {
      expect(getString('app_name')).toBe(appName);
    });

    it('localises the widget picker label', () => {
      const label = getReceiver('.widget.SinanSmall').$['android:label'];
      expect(getString(label.replace('@string/', ''))).toBe(widgetLabel);
    });
  });
});

describe('iOS project', () => {
  const getTarget = () => xcodeProject.pbxTargetByName('ExpoWidgetsTarget');
  const getBuildPhaseFiles = (phaseType) =>
    getTarget()
      .buildPhases.flatMap(
        ({ value }) => xcodeProject.hash.project.objects[phaseType][value]?.files ?? [],
      )
      .map(({ comment }) => comment.split(' in ')[0]);

  it('has an app extension target that compiles the widget', () => {
    expect(getTarget().productType).toContain('com.apple.product-type.app-extension');
    expect(getBuildPhaseFiles('PBXSourcesBuildPhase')).toContain('SinanAlmanac.swift');
  });

  it('supports the small and medium families', () => {
    expect(readOutput(`${TARGET_DIRECTORY}/SinanAlmanac.swift`)).toContain(
      '.supportedFamilies([.systemSmall, .systemMedium])',
    );
  });

  it('adds the asset and string catalogs to the extension', () => {
    expect(getBuildPhaseFiles('PBXResourcesBuildPhase')).toEqual([
      'WidgetAssets.xcassets',
      'Localizable.xcstrings',
    ]);
  });

  it.each(['NE', 'SW', 'N', 'E', 'S'])('has the dial image for %s', (direction) => {
    const imagePath = `WidgetAssets.xcassets/dial-${direction}.imageset/dial-${direction}.png`;
    expect(existsSync(join(projectRoot, TARGET_DIRECTORY, imagePath))).toBe(true);
  });

  it('localises the widget gallery name', () => {
    const source = readOutput(`${TARGET_DIRECTORY}/SinanAlmanac.swift`);
    const [, key] = source.match(/configurationDisplayName\("(.*)"\)/);
    const { strings } = JSON.parse(readOutput(`${TARGET_DIRECTORY}/Localizable.xcstrings`));
    expect(strings[key].localizations).toMatchObject({
      'zh-Hant': { stringUnit: { value: '今日黃曆' } },
      'zh-Hans': { stringUnit: { value: '今日黄历' } },
    });
  });

  it.each(['ios/Sinan/Sinan.entitlements', `${TARGET_DIRECTORY}/ExpoWidgetsTarget.entitlements`])(
    'lists the app group in %s',
    (path) => {
      expect(readOutput(path)).toContain('<string>group.app.sinan.almanac</string>');
    },
  );

  it('registers the sinan:// scheme', () => {
    expect(readCompactXml('ios/Sinan/Info.plist')).toContain(
      '<key>CFBundleURLSchemes</key><array><string>sinan</string>',
    );
  });

  it('has no microphone, photo or always-location usage description', () => {
    expect(readOutput('ios/Sinan/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      // Added by expo-dev-launcher, which removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it.each([
    ['en', 'Sinan'],
    ['zh-Hant', '司南黃曆'],
    ['zh-Hans', '司南黄历'],
  ])('localises the app name for %s', (language, appName) => {
    expect(readOutput(`ios/Sinan/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      `CFBundleDisplayName = "${appName}";`,
    );
  });
});
