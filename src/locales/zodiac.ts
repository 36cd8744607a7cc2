import en from './en/zodiac.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/zodiac.json';
import hant from './zh-Hant/zodiac.json';

export const zodiacMessages = defineMessages('zodiac', { 'zh-Hant': hant, 'zh-Hans': hans, en });
