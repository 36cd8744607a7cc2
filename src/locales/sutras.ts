import en from './en/sutras.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/sutras.json';
import hant from './zh-Hant/sutras.json';

export const sutrasMessages = defineMessages('sutras', { 'zh-Hant': hant, 'zh-Hans': hans, en });
