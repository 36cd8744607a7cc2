import { dotted, lunarDateOf } from '@/components/almanac/phrases';
import type { CalendarEvent } from '@/lib/exports/calendarFile';
import type { TableRows } from '@/lib/exports/tableFile';
import { isAboutHealth, type Candidate, type FinderQuery } from '@/lib/finder';
import { finderMessages } from '@/locales/finder';
import type { Wording } from '@/locales/wording';
import { closingLines, dateAndWeekday, hourLines, labelled, lunarLine } from '../dayWords';
import { verdict } from '../purposeWords';
import { formatPlainReasons } from './plainReasons';
import { personLabel } from './reasonWords';

export interface Shortlist {
  query: FinderQuery;
  candidates: readonly Candidate[];
}

const DATE_COLUMNS = ['date', 'weekday', 'lunar', 'verdict'] as const;
const JUDGED_COLUMNS = ['reasons', 'warnings', 'hours'] as const;

function verdictOn({ matched }: Candidate, { listing, purpose }: FinderQuery, w: Wording): string {
  return matched.length > 0 ? verdict('suitable', matched, w) : verdict(listing, [purpose], w);
}

function detailLines(candidate: Candidate, query: FinderQuery, w: Wording): string[] {
  const lunar = lunarLine(candidate.record, w);
  if (query.listing === 'avoid') return [lunar];
  const { merits, cautions } = formatPlainReasons(candidate, query.people, w);
  const reasons = candidate.flagged ? [...cautions, ...merits] : [...merits, ...cautions];
  return [
    dotted(lunar, verdictOn(candidate, query, w)),
    ...reasons,
    ...hourLines(candidate.hours, w),
  ];
}

export function shortlistText({ query, candidates }: Shortlist, w: Wording): string {
  const t = finderMessages(w.language);
  const { listing, purpose, people, order } = query;
  const opening = [t('shortlist.heading', { verdict: verdict(listing, [purpose], w) })];
  if (people.length > 0 && listing !== 'avoid') {
    const names = w.list(people.map((person) => personLabel(person, w)));
    opening.push(labelled(t('shortlist.checked'), names, w));
  }
  if (order === 'best' && listing !== 'avoid' && candidates.length > 1) {
    opening.push(t('shortlist.bestFirst'));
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
  const t = finderMessages(w.language);
  const columns = query.listing === 'avoid' ? DATE_COLUMNS : [...DATE_COLUMNS, ...JUDGED_COLUMNS];
  const rows = candidates.map((candidate) => {
    const { date, record, hours } = candidate;
    const { merits, cautions } = formatPlainReasons(candidate, query.people, w);
    const cells = {
      date,
      weekday: w.weekday(date),
      lunar: lunarDateOf(record, w),
      verdict: verdictOn(candidate, query, w),
      reasons: dotted(...merits),
      warnings: dotted(...cautions),
      hours: dotted(...hourLines(hours, w)),
    };
    return columns.map((column) => cells[column]);
  });
  return [columns.map((column) => t(`shortlist.column.${column}`)), ...rows];
}
