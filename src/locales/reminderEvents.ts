import { addMonths, daysBetween, type IsoDate } from '@/lib/calendar';
import type { CalendarEvent } from '@/lib/exports/calendarFile';
import type { Language } from '@/lib/language';
import { getAlarmMinutes, occasionsFrom, reminderId, type Observances } from '@/lib/reminders';
import { reminderNoticesMessages } from './reminderNotices';
import { reasonsLine } from './reminderWording';
import { WORDING } from './wording';

export const EXPORTED_YEARS = 5;

/** A whole-day event for each coming occasion, with an alarm at the moment its notice would come. */
export function reminderEvents(
  observances: Observances,
  today: IsoDate,
  language: Language,
): CalendarEvent[] {
  const t = reminderNoticesMessages(language);
  const days = daysBetween(today, addMonths(today, 12 * EXPORTED_YEARS));
  return occasionsFrom(observances, today, days).map((occasion) => ({
    id: reminderId(occasion.date),
    start: occasion.date,
    title: t('event', {
      reasons: reasonsLine(occasion, language),
      lunar: WORDING[language].lunarDate(occasion.lunar),
    }),
    alarmMinutes: getAlarmMinutes(observances.reminders),
  }));
}
