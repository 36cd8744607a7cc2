import en from './en/calendar.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/calendar.json';
import hant from './zh-Hant/calendar.json';

export const calendarMessages = defineMessages('calendar', {
  'zh-Hant': hant,
  'zh-Hans': hans,
  en,
});
