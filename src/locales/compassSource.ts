import en from './en/compassSource.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/compassSource.json';
import hant from './zh-Hant/compassSource.json';

export const compassSourceMessages = defineMessages('compassSource', {
  'zh-Hant': hant,
  'zh-Hans': hans,
  en,
});
