import en from './en/dates.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/dates.json';
import hant from './zh-Hant/dates.json';

export const datesMessages = defineMessages('dates', { 'zh-Hant': hant, 'zh-Hans': hans, en });
