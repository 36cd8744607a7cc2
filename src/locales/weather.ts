import en from './en/weather.json';
import { defineMessages } from './messages';
import hans from './zh-Hans/weather.json';
import hant from './zh-Hant/weather.json';

export const weatherMessages = defineMessages('weather', { 'zh-Hant': hant, 'zh-Hans': hans, en });
