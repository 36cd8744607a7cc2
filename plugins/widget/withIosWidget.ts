import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  IOSConfig,
  withFinalizedMod,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { writeIfChanged } from '../../scripts/writeIfChanged';
import { DIRECTIONS } from '../../src/lib/directions';
import en from '../../src/locales/en/native.json';
import hans from '../../src/locales/zh-Hans/native.json';
import hant from '../../src/locales/zh-Hant/native.json';
import { DIAL_IMAGE_PREFIX, IOS_WIDGET_NAME } from '../../src/widget/constants';

/** Fixed by expo-widgets. */
const TARGET_NAME = 'ExpoWidgetsTarget';
const ASSET_CATALOG = { path: 'WidgetAssets.xcassets', fileType: 'folder.assetcatalog' };
const STRING_CATALOG = { path: 'Localizable.xcstrings', fileType: 'text.json.xcstrings' };
const PICKER_STRINGS = {
  en: en.ios['Localizable.strings'],
  'zh-Hans': hans.ios['Localizable.strings'],
  'zh-Hant': hant.ios['Localizable.strings'],
};

function writeJson(path: string, value: object): void {
  writeIfChanged(path, JSON.stringify(value, null, 2));
}

function writeAssetCatalog(outputDirectory: string, projectRoot: string): void {
  const info = { author: 'expo', version: 1 };
  writeJson(join(outputDirectory, 'Contents.json'), { info });
  for (const direction of DIRECTIONS) {
    const assetName = DIAL_IMAGE_PREFIX + direction;
    const filename = `${assetName}.png`;
    const imageSetDirectory = join(outputDirectory, `${assetName}.imageset`);
    const image = readFileSync(join(projectRoot, 'src/widget/images', filename));
    writeIfChanged(join(imageSetDirectory, filename), image);
    writeJson(join(imageSetDirectory, 'Contents.json'), {
      images: [{ filename, idiom: 'universal' }],
      info,
    });
  }
}

/** SwiftUI uses the English literals in the generated widget source as localisation keys. */
function writeStringCatalog(path: string): void {
  const entries = (['widget_name', 'widget_description'] as const).map((key) => {
    const localizations = Object.entries(PICKER_STRINGS).map(([language, strings]) => [
      language,
      { stringUnit: { state: 'translated', value: strings[key] } },
    ]);
    return [PICKER_STRINGS.en[key], { localizations: Object.fromEntries(localizations) }];
  });
  writeJson(path, { sourceLanguage: 'en', strings: Object.fromEntries(entries), version: '1.0' });
}

/** A finalized mod, because expo-widgets deletes and recreates the target's directory. */
const withResourceFiles: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (mod) => {
      const targetDirectory = join(mod.modRequest.platformProjectRoot, TARGET_NAME);
      writeAssetCatalog(join(targetDirectory, ASSET_CATALOG.path), mod.modRequest.projectRoot);
      writeStringCatalog(join(targetDirectory, STRING_CATALOG.path));
      return mod;
    },
  ]);

/** expo-widgets creates its target without a resources build phase. */
const withResourcesBuildPhase: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    if (project.hasFile(ASSET_CATALOG.path)) return mod;

    const [targetId] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    const groupId = project.findPBXGroupKey({ name: TARGET_NAME });
    for (const region of ['"zh-Hans"', '"zh-Hant"']) project.addKnownRegion(region);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId);
    for (const { path, fileType } of [ASSET_CATALOG, STRING_CATALOG]) {
      const file = project.addFile(path, groupId, { lastKnownFileType: fileType });
      const buildFile = {
        ...file,
        uuid: project.generateUuid(),
        target: targetId,
        group: 'Resources',
      };
      project.addToPbxBuildFileSection(buildFile);
      project.addToPbxResourcesBuildPhase(buildFile);
    }
    return mod;
  });

export const withIosWidget: ConfigPlugin = (config) => {
  const appId = config.ios?.bundleIdentifier;
  const widget = {
    name: IOS_WIDGET_NAME,
    displayName: PICKER_STRINGS.en.widget_name,
    description: PICKER_STRINGS.en.widget_description,
    ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
  };
  // Mods run in reverse order of registration, so the library's run first.
  return withPlugins(config, [
    withResourceFiles,
    withResourcesBuildPhase,
    [
      'expo-widgets',
      { bundleIdentifier: `${appId}.widget`, groupIdentifier: `group.${appId}`, widgets: [widget] },
    ],
  ]);
};
