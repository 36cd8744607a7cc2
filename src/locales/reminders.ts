import en from './en/reminders.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/reminders.json';
import hant from './zh-Hant/reminders.json';

export const remindersMessages = defineMessages('reminders', {
  'zh-Hant': hant,
  'zh-Hans': hans,
  en,
});
