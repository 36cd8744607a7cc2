import { useState } from 'react';
import {
  leapMonthOf,
  nearestSupported,
  parseTypedDate,
  toLunar,
  toSolar,
  type IsoDate,
  type LunarDate,
} from '@/lib/calendar';
import { attempt, type Attempt } from '@/lib/errors';
import { useToday } from './useNow';

export const CONVERSIONS = ['toSolar', 'toLunar'] as const;
export type Conversion = (typeof CONVERSIONS)[number];

export interface Converter {
  conversion: Conversion;
  /** What was picked, which may not exist. */
  lunar: LunarDate;
  typed: string;
  /** The day that the fields in view name. */
  date: Attempt<IsoDate>;
  /** Carries that day over to the other direction's fields. */
  turn: (conversion: Conversion) => void;
  pick: (changes: Partial<LunarDate>) => void;
  type: (text: string) => void;
}

export function useConverter(): Converter {
  const today = nearestSupported(useToday());
  const [conversion, setConversion] = useState<Conversion>('toSolar');
  const [lunar, setLunar] = useState(() => toLunar(today));
  const [typed, type] = useState(today);
  const date = attempt(() => (conversion === 'toSolar' ? toSolar(lunar) : parseTypedDate(typed)));

  function turn(next: Conversion): void {
    setConversion(next);
    if (!date.value) return;
    setLunar(toLunar(date.value));
    type(date.value);
  }

  function pick(changes: Partial<LunarDate>): void {
    const next = { ...lunar, ...changes };
    setLunar({ ...next, isLeap: next.isLeap && leapMonthOf(next.year) === next.month });
  }

  return { conversion, lunar, typed, date, turn, pick, type };
}
