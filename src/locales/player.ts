import en from './en/player.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/player.json';
import hant from './zh-Hant/player.json';

export const playerMessages = defineMessages('player', { 'zh-Hant': hant, 'zh-Hans': hans, en });
