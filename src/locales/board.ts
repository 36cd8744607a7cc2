import en from './en/board.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/board.json';
import hant from './zh-Hant/board.json';

export const boardMessages = defineMessages('board', { 'zh-Hant': hant, 'zh-Hans': hans, en });
