import en from './en/account.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/account.json';
import hant from './zh-Hant/account.json';

export const accountMessages = defineMessages('account', { 'zh-Hant': hant, 'zh-Hans': hans, en });
