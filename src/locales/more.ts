import en from './en/more.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/more.json';
import hant from './zh-Hant/more.json';

export const moreMessages = defineMessages('more', { 'zh-Hant': hant, 'zh-Hans': hans, en });
