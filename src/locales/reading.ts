import en from './en/reading.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/reading.json';
import hant from './zh-Hant/reading.json';

export const readingMessages = defineMessages('reading', { 'zh-Hant': hant, 'zh-Hans': hans, en });
