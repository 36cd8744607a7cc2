import { BRANCHES } from '@/lib/calendar';
import { isLateZi, type BirthTime } from '@/lib/fortune/profile';
import { springInstantOf } from '@/lib/fortune/springYear';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import type { Wording } from '@/locales/wording';

/** 午時, 晚子時 or 時辰不詳. */
export function birthHourName(birth: Omit<BirthTime, 'birthSolar'>, w: Wording): string {
  const t = fortuneNamesMessages(w.language);
  if (birth.hourBranch === undefined) return t('hour.unknown');
  if (birth.hourBranch === 0) return t(isLateZi(birth) ? 'hour.lateZi' : 'hour.earlyZi');
  return w.hour(BRANCHES[birth.hourBranch]);
}

/** 1990年5月20日 · 午時. */
export function birthLine(birth: BirthTime, w: Wording): string {
  return `${w.date(birth.birthSolar, 'short')} · ${birthHourName(birth, w)}`;
}

/** When 立春 fell in the Gregorian year of a birth. */
export function springMoment(
  { birthSolar }: BirthTime,
  w: Wording,
): { date: string; time: string } {
  const [date, time] = springInstantOf(birthSolar).split('T');
  return { date: w.date(date), time: w.time(time) };
}
