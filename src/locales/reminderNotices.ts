import en from './en/reminderNotices.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/reminderNotices.json';
import hant from './zh-Hant/reminderNotices.json';

export const reminderNoticesMessages = defineMessages('reminderNotices', {
  'zh-Hant': hant,
  'zh-Hans': hans,
  en,
});
