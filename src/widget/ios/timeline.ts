import { DateTime } from 'luxon';
import { addDays, solarParts } from '@/lib/calendar';
import { range } from '@/lib/numbers';
import type { WidgetAppearance } from '../appearance';
import { DIAL_IMAGE_PREFIX, TODAY_URL } from '../constants';
import {
  getMessageContent,
  getWidgetContent,
  type MessageContent,
  type WidgetContent,
} from '../content';
import type { ColorSchemeStyles } from '../style';

/** Whole days after today that a timeline covers. */
const TIMELINE_DAY_COUNT = 60;

/** The layout function cannot read module values, so constants are passed as props too. */
export interface TimelineProps {
  content: WidgetContent;
  /** Minutes east of UTC for which the entry was computed. */
  utcOffset: number;
  /** Shown instead of `content` when the device's offset is no longer `utcOffset`. */
  expiredContent: MessageContent;
  styles: ColorSchemeStyles;
  url: string;
  dialImagePrefix: string;
}

export interface TimelineEntry {
  date: Date;
  props: TimelineProps;
}

/** Entries for `now`, every later 23:00 and midnight in its zone, and finally "open the app". */
export function buildTimeline(now: DateTime, appearance: WidgetAppearance): TimelineEntry[] {
  const { language, styles } = appearance;
  const expiredContent = getMessageContent('expired', language);
  const createEntry = (time: DateTime, content: WidgetContent): TimelineEntry => ({
    date: time.toJSDate(),
    props: {
      content,
      utcOffset: time.offset,
      expiredContent,
      styles,
      url: TODAY_URL,
      dialImagePrefix: DIAL_IMAGE_PREFIX,
    },
  });

  const today = (now as DateTime<true>).toISODate();
  // `set` keeps the offset of `now` where it can, so a repeated hour takes effect the first time.
  const getInstant = (dayOffset: number, hour: number): DateTime =>
    now.set({
      ...solarParts(addDays(today, dayOffset)),
      hour,
      minute: 0,
      second: 0,
      millisecond: 0,
    });
  const transitions = range(0, TIMELINE_DAY_COUNT + 1)
    .flatMap((dayOffset) => [getInstant(dayOffset, 0), getInstant(dayOffset, 23)])
    .filter((time) => time > now);
  const dayEntries = [now, ...transitions].map((time) => {
    const wallClock = (time as DateTime<true>).toISO().slice(0, 16);
    return createEntry(time, getWidgetContent(wallClock, language));
  });

  return [...dayEntries, createEntry(getInstant(TIMELINE_DAY_COUNT + 1, 0), expiredContent)];
}
