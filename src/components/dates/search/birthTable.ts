import type { Birth } from '@/lib/fortune/profile';
import { possibleSpringYears } from '@/lib/fortune/springYear';
import { starsOfYear } from '@/lib/fortune/stars';
import { groupOf, sectorsOf, trigramOfYear } from '@/lib/fortune/trigram';
import type { BirthSearch } from '@/lib/search';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { searchMessages } from '@/locales/search';
import type { Wording } from '@/locales/wording';
import type { Table } from './table';
import { directionWords } from './valueWords';

type Reading = (springYear: number, birth: Birth, w: Wording) => [item: string, value: string][];

const READINGS: Record<BirthSearch['rows'], Reading> = {
  trigram: (year, { sex }, w) => {
    const t = searchMessages(w.language);
    const names = fortuneNamesMessages(w.language);
    const trigram = trigramOfYear(year, sex);
    const directions = (good: boolean): string =>
      w.list(
        sectorsOf(trigram)
          .filter((sector) => sector.good === good)
          .map(({ direction }) => directionWords(direction, w)),
      );
    return [
      [t('name.trigram'), names('lifeTrigram', { trigram: names(`trigram.${trigram}`) })],
      [t('birth.group'), names(`group.${groupOf(trigram)}`)],
      [t('birth.goodDirections'), directions(true)],
      [t('birth.badDirections'), directions(false)],
    ];
  },
  sectors: (year, { sex }, w) =>
    sectorsOf(trigramOfYear(year, sex)).map(({ name, good, direction }) => [
      searchMessages(w.language)(good ? 'birth.goodSector' : 'birth.badSector', {
        name: fortuneNamesMessages(w.language)(`sector.${name}`),
      }),
      directionWords(direction, w),
    ]),
  stars: (year, _, w) =>
    starsOfYear(year).map(({ name, branch, direction }) => [
      fortuneNamesMessages(w.language)(`star.${name}`),
      searchMessages(w.language)('birth.star', { branch, direction: directionWords(direction, w) }),
    ]),
};

/** One column of results; or two, when an unknown hour could lie on either side of 立春. */
export function birthTable(
  search: BirthSearch,
  birth: Birth & { label?: string },
  w: Wording,
): Table {
  const t = searchMessages(w.language);
  const readings = possibleSpringYears(birth).map((year) => READINGS[search.rows](year, birth, w));
  const heads =
    readings.length > 1
      ? [t('birth.before'), t('birth.after')]
      : [birth.label ?? t('birth.result')];
  return {
    dated: false,
    columns: [{ label: t('birth.item'), share: 2 }, ...heads.map((label) => ({ label, share: 3 }))],
    rows: readings[0].map(([item], position) => ({
      key: item,
      cells: () => [item, ...readings.map((reading) => reading[position][1])],
    })),
  };
}
