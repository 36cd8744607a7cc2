import en from './en/convert.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/convert.json';
import hant from './zh-Hant/convert.json';

export const convertMessages = defineMessages('convert', { 'zh-Hant': hant, 'zh-Hans': hans, en });
