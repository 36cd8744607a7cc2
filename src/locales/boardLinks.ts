import en from './en/boardLinks.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/boardLinks.json';
import hant from './zh-Hant/boardLinks.json';

export const boardLinksMessages = defineMessages('boardLinks', {
  'zh-Hant': hant,
  'zh-Hans': hans,
  en,
});
