import { markerOf } from '@/components/almanac/activityWords';
import { clashLine, dotted, lunarDateOf } from '@/components/almanac/phrases';
import type { SealKind } from '@/components/ui';
import {
  categoryOf,
  cautionsOf,
  commonFirst,
  deitiesOn,
  festivalsOf,
  type DayRecord,
} from '@/lib/almanac';
import type { Branch, IsoDate } from '@/lib/calendar';
import type { CalendarEvent } from '@/lib/exports/calendarFile';
import { goodHoursFor, isDaytime } from '@/lib/finder/hours';
import { almanacMessages } from '@/locales/almanac';
import { commonMessages } from '@/locales/common';
import { shareMessages } from '@/locales/share';
import type { Wording } from '@/locales/wording';

export function labelled(label: string, value: string, w: Wording): string {
  return shareMessages(w.language)('label', { label }) + value;
}

export function dateAndWeekday(date: IsoDate, w: Wording): string {
  return dotted(w.date(date), w.weekday(date));
}

export function activityRow(record: DayRecord, side: SealKind, w: Wording): string {
  const marker = markerOf(record, side);
  const words = commonFirst(record[side]).map((activity) => w.names.activity[activity]);
  return w.list(marker ? [...words, w.names.marker[marker]] : words);
}

/** Daytime hours, then the night's. A day's 子 hour starts on the evening before it. */
export function hourLines(hours: readonly Branch[], w: Wording): string[] {
  const t = shareMessages(w.language);
  const rangeOf = (hour: Branch): string =>
    hour === '子' ? t('hours.eve', { range: w.hourRange(hour) }) : w.hourRange(hour);
  const day = hours.filter(isDaytime).map(rangeOf);
  const night = hours.filter((hour) => !isDaytime(hour)).map(rangeOf);
  if (hours.length === 0) return [t('hours.none')];
  if (day.length === 0) return [t('hours.nightOnly', { hours: w.list(night) })];
  const lines = [t('hours.day', { hours: w.list(day) })];
  return night.length > 0 ? [...lines, t('hours.night', { hours: w.list(night) })] : lines;
}

/** What ends anything that is shared. */
export function closingLines(aboutHealth: boolean, w: Wording): string[] {
  const common = commonMessages(w.language);
  const credit = dotted(common('appName'), common('folkCustom'));
  return aboutHealth ? [common('neverDelayCare'), credit] : [credit];
}

export function lunarLine(record: DayRecord, w: Wording): string {
  return shareMessages(w.language)('lunar', { date: lunarDateOf(record, w) });
}

function lunarAndPillar(record: DayRecord, w: Wording): string {
  return dotted(lunarLine(record, w), w.pillar(record.dayGZ, 'day'));
}

export function dayText(record: DayRecord, w: Wording): string {
  const t = almanacMessages(w.language);
  const { solarDate, solarTerm, suitable, avoid } = record;
  const cautions = cautionsOf(record).map(({ name }) => w.names.caution[name]);
  const occasions = new Set([
    ...festivalsOf(record).map((festival) => w.names.festival[festival]),
    solarTerm && w.names.solarTerm[solarTerm],
    ...deitiesOn(solarDate).map(({ name }) => name[w.language]),
  ]);
  const aboutHealth = [...suitable, ...avoid].some((word) => categoryOf(word) === 'health');
  return [
    dateAndWeekday(solarDate, w),
    lunarLine(record, w),
    dotted(
      w.pillar(record.yearGZ, 'year'),
      w.pillar(record.monthGZ, 'month'),
      w.pillar(record.dayGZ, 'day'),
    ),
    dotted(...occasions),
    labelled(t('suitable'), activityRow(record, 'suitable', w), w),
    labelled(t('avoid'), activityRow(record, 'avoid', w), w),
    cautions.length > 0 && labelled(t('cautions'), w.list(cautions), w),
    clashLine(record, w),
    dotted(
      labelled(t('wealth'), w.names.direction[record.wealthDir], w),
      labelled(t('joy'), w.names.direction[record.joyDir], w),
    ),
    ...hourLines(goodHoursFor(record.dayGZ, []), w),
    ...closingLines(aboutHealth, w),
  ]
    .filter(Boolean)
    .join('\n');
}

export function dayEvent(record: DayRecord, w: Wording): CalendarEvent {
  return {
    id: `day-${record.solarDate}`,
    start: record.solarDate,
    title: lunarAndPillar(record, w),
    description: dayText(record, w),
  };
}
