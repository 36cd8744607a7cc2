import en from './en/widget.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/widget.json';
import hant from './zh-Hant/widget.json';

export const widgetMessages = defineMessages('widget', { 'zh-Hant': hant, 'zh-Hans': hans, en });
