import en from './en/about.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/about.json';
import hant from './zh-Hant/about.json';

export const aboutMessages = defineMessages('about', { 'zh-Hant': hant, 'zh-Hans': hans, en });
