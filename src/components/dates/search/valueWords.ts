import { DEITIES } from '@/lib/almanac';
import type { Pillar } from '@/lib/calendar';
import type { Direction } from '@/lib/directions';
import type { FilterName, FilterValues } from '@/lib/search';
import { almanacMessages } from '@/locales/almanac';
import { formatsMessages } from '@/locales/formats';
import { searchMessages } from '@/locales/search';
import { capitalised, type Wording } from '@/locales/wording';
import { purposeName } from '../purposeWords';

const DEITY_NAMES = Object.fromEntries(DEITIES.map(({ name }) => [name['zh-Hant'], name]));

/** 正北; North. */
export function directionWords(direction: Direction, w: Wording): string {
  return capitalised((w.language === 'en' ? w.names.direction : w.names.compassPoint)[direction]);
}

function pillarWords(pillar: Pillar, w: Wording): string {
  return searchMessages(w.language)('pillar', { pillar, meaning: w.pillar(pillar) });
}

const WORDS: { [Name in FilterName]: (value: FilterValues[Name], w: Wording) => string } = {
  lunarMonth: (month, w) => w.lunarMonth(month),
  lunarDay: (day, w) => w.lunarDay(day),
  yearPillar: pillarWords,
  monthPillar: pillarWords,
  dayPillar: pillarWords,
  wealth: directionWords,
  joy: directionWords,
  suitable: purposeName,
  avoid: purposeName,
  purpose: purposeName,
  term: (term, w) => w.names.solarTerm[term],
  clash: (sign, w) => w.names.sign[sign],
  deity: (name, w) => DEITY_NAMES[name][w.language],
  fetusSpot: (spot, w) => w.names.fetusSpot[spot],
  fetusDirection: (where, w) =>
    where === 'centre' ? formatsMessages(w.language)('fetus.centre') : directionWords(where, w),
  festival: (name, w) =>
    name === '天赦' ? almanacMessages(w.language)('pardon') : w.names.festival[name],
};

export function valueWords<Name extends FilterName>(
  name: Name,
  value: FilterValues[Name],
  w: Wording,
): string {
  return capitalised(WORDS[name](value, w));
}
