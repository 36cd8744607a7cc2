import en from './en/playerLink.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/playerLink.json';
import hant from './zh-Hant/playerLink.json';

export const playerLinkMessages = defineMessages('playerLink', {
  'zh-Hant': hant,
  'zh-Hans': hans,
  en,
});
