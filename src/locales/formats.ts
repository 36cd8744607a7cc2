import en from './en/formats.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/formats.json';
import hant from './zh-Hant/formats.json';

export const formatsMessages = defineMessages('formats', { 'zh-Hant': hant, 'zh-Hans': hans, en });
