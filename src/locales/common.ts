import en from './en/common.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/common.json';
import hant from './zh-Hant/common.json';

export const commonMessages = defineMessages('common', { 'zh-Hant': hant, 'zh-Hans': hans, en });
