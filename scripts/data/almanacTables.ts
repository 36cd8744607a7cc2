import { God, SixtyCycle, Taboo } from 'tyme4ts';
import { BRANCHES, PILLARS } from '@/lib/calendar/cycle';
import simplified from '@/locales/zh-Hans/terms.json';
import { table } from './table';

/** Words that tyme4ts spells differently from Sinan's Simplified text. */
const SOURCE_SPELLINGS = {
  餘事勿取: '馀事勿取',
  安碓磑: '安碓磑',
  造畜椆棲: '造畜稠',
  啟攢: '启钻',
};

/** Almanac words are never machine-converted: the locale holds both scripts. */
function traditionalBy(names: Record<string, string>): (items: (God | Taboo)[]) => string[] {
  const byName = new Map(Object.entries(names).map(([word, name]) => [name, word]));
  return (items) =>
    items.map((item) => {
      const word = byName.get(item.getName());
      if (!word) throw new Error(`zh-Hans/terms.json has no entry for ${item.getName()}`);
      return word;
    });
}

function cells(describe: (month: SixtyCycle, day: SixtyCycle) => string[][]): unknown[] {
  return BRANCHES.flatMap((branch, month) =>
    PILLARS.map((pillar, day) => [
      branch,
      pillar,
      ...describe(SixtyCycle.fromIndex(month), SixtyCycle.fromIndex(day)),
    ]),
  );
}

export function dayActivitiesSource(): string {
  const words = traditionalBy({
    ...simplified.activity,
    ...simplified.marker,
    ...SOURCE_SPELLINGS,
  });
  const rows = cells((month, day) => [
    words(Taboo.getDayRecommends(month, day)),
    words(Taboo.getDayAvoids(month, day)),
  ]);
  return [
    "import type { Activity, Marker } from '../activities';\n",
    'type Words = (Activity | Marker)[];\n',
    table('DAY_ACTIVITIES', '[month: string, day: string, suitable: Words, avoid: Words]', rows),
  ].join('\n');
}

export function daySpiritsSource(): string {
  const words = traditionalBy(simplified.daySpirit);
  const rows = cells((month, day) =>
    ['吉', '凶'].map((luck) => {
      const gods = God.getDayGods(month, day).filter((god) => god.getLuck().getName() === luck);
      // One of the source's cells names a spirit twice.
      return [...new Set(words(gods))];
    }),
  );
  const names = Object.keys(simplified.daySpirit).map((name) => `'${name}'`);
  const row = '[month: string, day: string, lucky: DaySpirit[], unlucky: DaySpirit[]]';
  return `export type DaySpirit = ${names.join(' | ')};\n\n${table('DAY_SPIRITS', row, rows)}`;
}
