import { readdirSync, readFileSync } from 'node:fs';
import { fetusSpiritOf } from '@/lib/almanac';
import { WORDING } from './wording';

const files = readdirSync('src/locales/zh-Hant');
const leaves = (tree, path = '') =>
  typeof tree === 'object'
    ? Object.entries(tree).flatMap(([key, inner]) => leaves(inner, `${path}/${key}`))
    : [[path, tree]];
const texts = (language, file) =>
  leaves(JSON.parse(readFileSync(`src/locales/${language}/${file}`, 'utf8')), file);
const everything = (language) => files.flatMap((file) => texts(language, file));
const { 'zh-Hant': hant, 'zh-Hans': hans, en } = WORDING;

it.each(files)('%s has the same keys in all three languages, and no empty text', (file) => {
  const keys = (language) =>
    texts(language, file)
      .filter(([, text]) => text !== '')
      .map(([key]) => key)
      .sort();
  expect(keys('zh-Hans')).toEqual(keys('zh-Hant'));
  expect(keys('en')).toEqual(keys('zh-Hant'));
});

it('writes both plural forms, since Hermes has no plural rules', () => {
  const keys = everything('en').map(([key]) => key);
  const bases = (suffix) =>
    keys
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.slice(0, -suffix.length))
      .sort();
  expect(bases('_one')).toEqual(bases('_other'));
});

it('keeps the Traditional spellings that converters get wrong', () => {
  const wrong = /幹支|天幹|納採|後土|吉兇|兇煞|[衝冲]煞|相衝|[乙丁己辛癸]醜|醜[時日月年]|鬥宿|北鬥/;
  expect(everything('zh-Hant').filter(([, text]) => wrong.test(text))).toEqual([]);
  expect([hant.hour('丑'), hant.names.mansion.斗, hant.names.daySpirit.天后]).toEqual([
    '丑時',
    '斗木獬',
    '天后',
  ]);
});

it('uses mainland words in Simplified Chinese', () => {
  const taiwanese = /[「」]|设定|搜寻|网路|档案|资料夹|登入|帐号|国历|农民历|装置|讯息/;
  expect(everything('zh-Hans').filter(([, text]) => taiwanese.test(text))).toEqual([]);
});

it.each([
  [(w) => w.date('2027-01-08'), '2027年1月8日', '2027年1月8日', '8 January 2027'],
  [(w) => w.weekday('2027-01-08', 'short'), '週五', '周五', 'Fri'],
  [(w) => w.lunarDate({ month: 12, day: 21 }), '臘月廿一', '腊月廿一', 'Month 12, Day 21'],
  [
    (w) => w.lunarDate({ month: 2, day: 1, isLeap: true }),
    '閏二月初一',
    '闰二月初一',
    'Leap Month 2, Day 1',
  ],
  [(w) => w.pillar('丁亥', 'day'), '丁亥日', '丁亥日', 'Fire Pig day'],
  [
    (w) => `${w.clash('龍')} ${w.sha('E')}`,
    '沖龍 煞東',
    '冲龙 煞东',
    'Clashes with Dragon Avoid east',
  ],
  [(w) => w.hourRange('子'), '23–01', '23–01', '11 pm–1 am'],
  [(w) => w.time('12:05'), '12:05', '12:05', '12:05 pm'],
  [(w) => w.relativeDay('2027-01-15', '2027-01-08'), '7天後', '7天后', 'in 7 days'],
  [
    (w) => w.fetusSpirit(fetusSpiritOf('甲子')),
    '占門碓 外東南',
    '占门碓 外东南',
    'Door and mortar; outside, south-east',
  ],
])('words case %# in each language', (say, ...expected) => {
  expect([hant, hans, en].map((w) => say(w).replace(/\u00a0/g, ' '))).toEqual(expected);
});
