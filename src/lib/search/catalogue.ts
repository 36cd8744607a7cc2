import type { FilterName, Narrowing } from './filters';

export type ColumnName =
  | Exclude<FilterName, 'lunarMonth' | 'lunarDay'>
  | 'lunarDate'
  | 'monthLength'
  | 'termTime'
  | 'sha'
  | 'clashAges';

export interface RangeSearch {
  by: 'range';
  /** They follow the date. */
  columns: readonly ColumnName[];
  filters: readonly FilterName[];
  /** Only the days that have one of these are rows. */
  only?: FilterName;
  /** What it starts narrowed to. These values can be changed but not cleared. */
  required?: Narrowing;
  /** The cells are too long to stand side by side. */
  lengthy?: boolean;
}

export interface BirthSearch {
  by: 'birth';
  rows: 'trigram' | 'sectors' | 'stars';
}

/** A table that has a page of its own. */
interface PageSearch {
  by: 'page';
  path: string;
}

export type Search = RangeSearch | BirthSearch | PageSearch;

const SEARCHES = {
  lunar: {
    by: 'range',
    columns: ['yearPillar', 'lunarDate', 'monthLength'],
    filters: ['lunarMonth', 'lunarDay'],
  },
  pillars: {
    by: 'range',
    columns: ['yearPillar', 'monthPillar', 'dayPillar'],
    filters: ['yearPillar', 'monthPillar', 'dayPillar'],
  },
  wealth: { by: 'range', columns: ['dayPillar', 'wealth'], filters: ['wealth'] },
  joy: { by: 'range', columns: ['dayPillar', 'joy'], filters: ['joy'] },
  activities: {
    by: 'range',
    columns: ['suitable', 'avoid'],
    filters: ['suitable', 'avoid'],
    lengthy: true,
  },
  terms: { by: 'range', columns: ['term', 'termTime'], filters: ['term'], only: 'term' },
  activityDates: {
    by: 'range',
    columns: ['lunarDate', 'purpose', 'clash'],
    filters: ['purpose'],
    required: { purpose: '嫁娶' },
  },
  clash: { by: 'range', columns: ['clash', 'clashAges', 'sha'], filters: ['clash'] },
  deities: { by: 'range', columns: ['lunarDate', 'deity'], filters: ['deity'], only: 'deity' },
  fetus: {
    by: 'range',
    columns: ['fetusSpot', 'fetusDirection'],
    filters: ['fetusSpot', 'fetusDirection'],
  },
  festivals: {
    by: 'range',
    columns: ['lunarDate', 'festival'],
    filters: ['festival'],
    only: 'festival',
  },
  trigram: { by: 'birth', rows: 'trigram' },
  trigramCompass: { by: 'birth', rows: 'sectors' },
  scholar: { by: 'birth', rows: 'stars' },
  boneWeight: { by: 'page', path: '/bone-weight' },
} satisfies Record<string, Search>;

export type SearchName = keyof typeof SEARCHES;

/** Every kind of advanced search. */
export const CATALOGUE: Record<SearchName, Search> = SEARCHES;
export const SEARCH_NAMES = Object.keys(SEARCHES) as SearchName[];
