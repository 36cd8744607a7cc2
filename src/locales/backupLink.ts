import en from './en/backupLink.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/backupLink.json';
import hant from './zh-Hant/backupLink.json';

export const backupLinkMessages = defineMessages('backupLink', {
  'zh-Hant': hant,
  'zh-Hans': hans,
  en,
});
