export const LANGUAGES = ['zh-Hant', 'zh-Hans', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

const TRADITIONAL_REGIONS = ['tw', 'hk', 'mo'];

/** The first of a device's BCP 47 tags that Sinan speaks, or else English. */
export function languageFor(deviceTags: readonly string[]): Language {
  for (const tag of deviceTags) {
    const [language, ...subtags] = tag.toLowerCase().split(/[-_#]+/);
    if (language === 'en') return 'en';
    if (language !== 'zh' && language !== 'yue') continue;
    if (subtags.includes('hans')) return 'zh-Hans';
    if (subtags.includes('hant') || language === 'yue') return 'zh-Hant';
    return subtags.some((subtag) => TRADITIONAL_REGIONS.includes(subtag)) ? 'zh-Hant' : 'zh-Hans';
  }
  return 'en';
}
