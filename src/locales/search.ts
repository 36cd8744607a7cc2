import en from './en/search.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/search.json';
import hant from './zh-Hant/search.json';

export const searchMessages = defineMessages('search', { 'zh-Hant': hant, 'zh-Hans': hans, en });
