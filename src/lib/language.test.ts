import { languageFor } from './language';

it.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['yue-HK'], 'zh-Hant'],
  [['zh-CN'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['zh-Hans-TW'], 'zh-Hans'],
  [['en-TW', 'zh-TW'], 'en'],
  [['ja-JP', 'zh-TW'], 'zh-Hant'],
  [['fr-FR'], 'en'],
])('speaks to a device set to %j in %s', (tags, language) => {
  expect(languageFor(tags)).toBe(language);
});
