import en from './en/privacy.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/privacy.json';
import hant from './zh-Hant/privacy.json';

export const privacyMessages = defineMessages('privacy', { 'zh-Hant': hant, 'zh-Hans': hans, en });
