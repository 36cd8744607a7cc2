import { dotted } from '@/components/almanac/phrases';
import type { Anniversary } from '@/lib/search';
import { convertMessages } from '@/locales/convert';
import type { Wording } from '@/locales/wording';
import { labelled } from '../dayWords';

/** Describes a short month or a returning leap month. Empty in any other year. */
export function formatAnniversaryNote(
  { shortened, leapDate }: Anniversary,
  lunarMonth: number,
  w: Wording,
): string {
  return dotted(
    shortened && convertMessages(w.language)('shortened'),
    leapDate && labelled(w.lunarMonth(lunarMonth, true), w.monthDay(leapDate), w),
  );
}
