import { dotted, lunarDateOf } from '@/components/almanac/phrases';
import { clashedAges, fetusSpiritOf, type DateRange, type DayRecord } from '@/lib/almanac';
import { currentTerm, termInstant } from '@/lib/calendar';
import { listedIn } from '@/lib/finder';
import {
  FILTERS,
  searchDays,
  type ColumnName,
  type FilterName,
  type Narrowing,
  type RangeSearch,
} from '@/lib/search';
import { formatsMessages } from '@/locales/formats';
import { searchMessages } from '@/locales/search';
import { capitalised, type Wording } from '@/locales/wording';
import { activityRow } from '../dayWords';
import { verdict } from '../purposeWords';
import type { Table } from './table';
import { directionWords, valueWords } from './valueWords';

type Cell = (day: DayRecord, w: Wording, narrowing: Narrowing) => string;

const WIDE: readonly ColumnName[] = ['deity', 'festival'];

function valuesOf<Name extends FilterName>(name: Name): Cell {
  return (day, w) => w.list(FILTERS[name].of(day).map((value) => valueWords(name, value, w)));
}

/** In a few years the published date is not that of the instant, which then names its own. */
const termTime: Cell = ({ solarDate }, w) => {
  const [date, time] = termInstant(currentTerm(solarDate)).split('T');
  return date === solarDate ? w.time(time) : `${w.monthDay(date)} ${w.time(time)}`;
};

const fetusDirection: Cell = ({ dayGZ }, w) => {
  const t = formatsMessages(w.language);
  const { indoors, direction } = fetusSpiritOf(dayGZ);
  if (!direction) return valueWords('fetusDirection', 'centre', w);
  return capitalised(
    t(indoors ? 'fetus.indoors' : 'fetus.outside', { direction: w.names.direction[direction] }),
  );
};

const purposeVerdict: Cell = (day, w, { purpose }) =>
  dotted(
    ...(['suitable', 'avoid'] as const).map((side) => {
      const listed = purpose ? listedIn(day[side], purpose) : [];
      return listed.length > 0 && verdict(side, listed, w);
    }),
  );

const CELLS: Record<ColumnName, Cell> = {
  lunarDate: lunarDateOf,
  monthLength: (day, w) =>
    searchMessages(w.language)(day.lunarMonthLength === 30 ? 'longMonth' : 'shortMonth'),
  yearPillar: valuesOf('yearPillar'),
  monthPillar: valuesOf('monthPillar'),
  dayPillar: valuesOf('dayPillar'),
  wealth: valuesOf('wealth'),
  joy: valuesOf('joy'),
  suitable: (day, w) => capitalised(activityRow(day, 'suitable', w)),
  avoid: (day, w) => capitalised(activityRow(day, 'avoid', w)),
  purpose: purposeVerdict,
  term: valuesOf('term'),
  termTime,
  clash: valuesOf('clash'),
  clashAges: (day, w) => w.list(clashedAges(day.dayGZ, day.lunarYear)),
  sha: (day, w) => directionWords(day.clashDir, w),
  deity: valuesOf('deity'),
  fetusSpot: valuesOf('fetusSpot'),
  fetusDirection,
  festival: valuesOf('festival'),
};

export function rangeTable(
  search: RangeSearch,
  range: DateRange,
  narrowing: Narrowing,
  w: Wording,
): Table {
  const t = searchMessages(w.language);
  const { columns, lengthy } = search;
  return {
    dated: true,
    lengthy,
    columns: columns.map((name) => ({
      label: t(`column.${name}`),
      share: WIDE.includes(name) ? 1.8 : 1,
    })),
    rows: searchDays(search, range, narrowing).map((day) => ({
      key: day.solarDate,
      date: day.solarDate,
      cells: () => columns.map((name) => CELLS[name](day, w, narrowing)),
    })),
  };
}
