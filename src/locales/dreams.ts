import en from './en/dreams.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/dreams.json';
import hant from './zh-Hant/dreams.json';

export const dreamsMessages = defineMessages('dreams', { 'zh-Hant': hant, 'zh-Hans': hans, en });
