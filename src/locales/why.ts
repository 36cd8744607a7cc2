import en from './en/why.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/why.json';
import hant from './zh-Hant/why.json';

export const whyMessages = defineMessages('why', { 'zh-Hant': hant, 'zh-Hans': hans, en });
