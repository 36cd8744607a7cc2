import en from './en/licenses.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/licenses.json';
import hant from './zh-Hant/licenses.json';

export const licensesMessages = defineMessages('licenses', {
  'zh-Hant': hant,
  'zh-Hans': hans,
  en,
});
