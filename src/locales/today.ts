import en from './en/today.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/today.json';
import hant from './zh-Hant/today.json';

export const todayMessages = defineMessages('today', { 'zh-Hant': hant, 'zh-Hans': hans, en });
