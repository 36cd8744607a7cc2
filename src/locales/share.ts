import en from './en/share.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/share.json';
import hant from './zh-Hant/share.json';

export const shareMessages = defineMessages('share', { 'zh-Hant': hant, 'zh-Hans': hans, en });
