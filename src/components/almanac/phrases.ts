import { clashedAges, clashedPillar, type DayRecord, type Hour, type Path } from '@/lib/almanac';
import { currentTerm, daysBetween, termAfter, termInstant, type Term } from '@/lib/calendar';
import { almanacMessages } from '@/locales/almanac';
import type { Wording } from '@/locales/wording';

// Parts of a day's record in words, the same wherever they are shown.

export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function lunarDateOf(record: DayRecord, w: Wording): string {
  return w.lunarDate({
    month: record.lunarMonth,
    day: record.lunarDay,
    isLeap: record.isLeapMonth,
  });
}

export function termStart(term: Term, w: Wording): string {
  const [date, time] = termInstant(term).split('T');
  return almanacMessages(w.language)('termInstant', { date: w.monthDay(date), time: w.time(time) });
}

/** On a term's own day, its time; otherwise how far it has run and when the next comes. */
export function termLines({ solarDate, solarTerm }: DayRecord, w: Wording): [string, string] {
  const t = almanacMessages(w.language);
  const term = currentTerm(solarDate);
  const next = termAfter(term);
  const name = w.names.solarTerm[term.name];
  if (solarTerm) return [name, termStart(term, w)];
  return [
    t('termDay', { term: name, day: daysBetween(term.date, solarDate) + 1 }),
    t('termNext', { term: w.names.solarTerm[next.name], date: w.monthDay(next.date) }),
  ];
}

export function clashLine(period: Pick<DayRecord, 'clashZodiac' | 'clashDir'>, w: Wording): string {
  return dotted(w.clash(period.clashZodiac), w.sha(period.clashDir));
}

export function clashAgesLine({ dayGZ, lunarYear }: DayRecord, w: Wording): string {
  const [young, old] = clashedAges(dayGZ, lunarYear);
  const pillar = w.pillar(clashedPillar(dayGZ), 'year');
  return almanacMessages(w.language)('clashAges', { pillar, young, old });
}

export function pathLine({ spirit, yellow }: Path, w: Wording): string {
  return dotted(
    w.names.pathSpirit[spirit],
    almanacMessages(w.language)(yellow ? 'yellow' : 'black'),
  );
}

export function verdictOf({ good, breaksDay }: Hour, w: Wording): string {
  const t = almanacMessages(w.language);
  return breaksDay ? t('breaksDay') : t(good ? 'lucky' : 'unlucky');
}
