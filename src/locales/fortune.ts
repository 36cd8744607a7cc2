import en from './en/fortune.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/fortune.json';
import hant from './zh-Hant/fortune.json';

export const fortuneMessages = defineMessages('fortune', { 'zh-Hant': hant, 'zh-Hans': hans, en });
