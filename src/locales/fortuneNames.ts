import en from './en/fortuneNames.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/fortuneNames.json';
import hant from './zh-Hant/fortuneNames.json';

export const fortuneNamesMessages = defineMessages('fortuneNames', {
  'zh-Hant': hant,
  'zh-Hans': hans,
  en,
});
