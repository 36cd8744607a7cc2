import { dotted, lunarDateOf } from '@/components/almanac/phrases';
import type { CalendarEvent } from '@/lib/exports/calendarFile';
import type { TableRows } from '@/lib/exports/tableFile';
import { isAboutHealth, type Candidate, type FinderQuery } from '@/lib/finder';
import { datesMessages } from '@/locales/dates';
import type { Wording } from '@/locales/wording';
import { closingLines, dateAndWeekday, hourLines, labelled, lunarAndPillar } from '../dayWords';
import { verdict } from '../purposeWords';
import { harmlessClash, personLabel, reasonWords, scoreWords, sortedReasons } from './reasonWords';

export interface Shortlist {
  query: FinderQuery;
  candidates: readonly Candidate[];
}

const DATE_COLUMNS = ['date', 'weekday', 'lunar', 'verdict'] as const;
const JUDGED_COLUMNS = ['score', 'reasons', 'warnings', 'hours'] as const;

function verdictOn({ matched }: Candidate, { listing, purpose }: FinderQuery, w: Wording): string {
  return matched.length > 0 ? verdict('suitable', matched, w) : verdict(listing, [purpose], w);
}

function judgement(
  candidate: Candidate,
  query: FinderQuery,
  w: Wording,
): Record<'points' | 'warnings' | 'hours', string[]> {
  const { brief, warnings } = sortedReasons(candidate);
  const harmless = harmlessClash(candidate, query.people.length > 0, w);
  return {
    points: brief.map((reason) => reasonWords(reason, w)),
    warnings: [
      ...warnings.map((reason) => (reason.flag ? '⚠ ' : '') + reasonWords(reason, w)),
      ...(harmless ? [harmless] : []),
    ],
    hours: hourLines(candidate.hours, w),
  };
}

function detailLines(candidate: Candidate, query: FinderQuery, w: Wording): string[] {
  const lunar = lunarAndPillar(candidate.record, w);
  if (query.listing === 'avoid') return [lunar];
  const { points, warnings, hours } = judgement(candidate, query, w);
  const score = dotted(verdictOn(candidate, query, w), scoreWords(candidate.score, w), ...points);
  return [lunar, score, ...warnings, ...hours];
}

export function shortlistText({ query, candidates }: Shortlist, w: Wording): string {
  const t = datesMessages(w.language);
  const { listing, purpose, people } = query;
  const opening = [t('shortlist.heading', { verdict: verdict(listing, [purpose], w) })];
  if (people.length > 0 && listing !== 'avoid') {
    const names = w.list(people.map((person) => personLabel(person, w)));
    opening.push(labelled(t('shortlist.checked'), names, w));
  }
  const dates = candidates.map((each) => [
    dateAndWeekday(each.date, w),
    ...detailLines(each, query, w),
  ]);
  return [opening, ...dates, closingLines(isAboutHealth(purpose), w)]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

export function shortlistEvents({ query, candidates }: Shortlist, w: Wording): CalendarEvent[] {
  const closing = closingLines(isAboutHealth(query.purpose), w);
  return candidates.map((candidate) => ({
    id: `${query.purpose}-${candidate.date}`,
    start: candidate.date,
    title: (candidate.flagged ? '⚠ ' : '') + verdictOn(candidate, query, w),
    description: [...detailLines(candidate, query, w), ...closing].join('\n'),
  }));
}

export function shortlistRows({ query, candidates }: Shortlist, w: Wording): TableRows {
  const t = datesMessages(w.language);
  const columns = query.listing === 'avoid' ? DATE_COLUMNS : [...DATE_COLUMNS, ...JUDGED_COLUMNS];
  const rows = candidates.map((candidate) => {
    const { date, record, score } = candidate;
    const { points, warnings, hours } = judgement(candidate, query, w);
    const cells = {
      date,
      weekday: w.weekday(date),
      lunar: lunarDateOf(record, w),
      verdict: verdictOn(candidate, query, w),
      score,
      reasons: dotted(...points),
      warnings: dotted(...warnings),
      hours: dotted(...hours),
    };
    return columns.map((column) => cells[column]);
  });
  return [columns.map((column) => t(`shortlist.column.${column}`)), ...rows];
}
