import en from './en/backup.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/backup.json';
import hant from './zh-Hant/backup.json';

export const backupMessages = defineMessages('backup', {
  'zh-Hant': hant,
  'zh-Hans': hans,
  en,
});
