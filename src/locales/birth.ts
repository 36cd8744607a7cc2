import en from './en/birth.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/birth.json';
import hant from './zh-Hant/birth.json';

export const birthMessages = defineMessages('birth', { 'zh-Hant': hant, 'zh-Hans': hans, en });
