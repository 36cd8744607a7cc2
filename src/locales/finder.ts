import en from './en/finder.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/finder.json';
import hant from './zh-Hant/finder.json';

/** Separate from `dates`, which the backup screen shares and so moves into the start-up script. */
export const finderMessages = defineMessages('finder', { 'zh-Hant': hant, 'zh-Hans': hans, en });
