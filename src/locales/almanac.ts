import en from './en/almanac.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/almanac.json';
import hant from './zh-Hant/almanac.json';

export const almanacMessages = defineMessages('almanac', { 'zh-Hant': hant, 'zh-Hans': hans, en });
