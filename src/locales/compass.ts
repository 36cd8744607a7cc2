import en from './en/compass.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/compass.json';
import hant from './zh-Hant/compass.json';

export const compassMessages = defineMessages('compass', { 'zh-Hant': hant, 'zh-Hans': hans, en });
