import { commonFirst, dayRecordAt, type DayRecord } from '@/lib/almanac';
import { isSupported, wallClockParts, type WallClock } from '@/lib/calendar';
import type { Direction } from '@/lib/directions';
import type { Language } from '@/lib/language';
import { almanacMessages } from '@/locales/almanac';
import { widgetMessages } from '@/locales/widget';
import { WORDING } from '@/locales/wording';
import type { WidgetSize } from './constants';

export type ActivityKind = 'suitable' | 'avoid';

export interface ActivityLine {
  label: string;
  text: string;
  /** '+12' when that many activities are omitted; otherwise empty. */
  overflow: string;
}

export interface DayContent extends Record<ActivityKind, ActivityLine> {
  kind: 'day';
  direction: Direction;
  small: { caption: string; direction: string; lunarDate: string; solarDate: string };
  medium: { header: string; caption: string; direction: string };
  accessibilityLabel: Record<WidgetSize, string>;
}

export interface MessageContent {
  kind: 'message';
  title: string;
  body: string;
  accessibilityLabel: Record<WidgetSize, string>;
}

/** Strings only: iOS stores it in UserDefaults, which rejects null. */
export type WidgetContent = DayContent | MessageContent;

/** `maxLength` is the character count, separators included, that fits the medium widget. */
const ACTIVITY_FORMATS: Record<Language, { separator: string; maxLength: number }> = {
  'zh-Hant': { separator: ' ', maxLength: 8 },
  'zh-Hans': { separator: ' ', maxLength: 8 },
  en: { separator: ', ', maxLength: 21 },
};

function getActivityNames(record: DayRecord, kind: ActivityKind, language: Language): string[] {
  const names = commonFirst(record[kind]).map((key) => WORDING[language].names.activity[key]);
  const isPoorDayWarning = kind === 'avoid' && record.poorDay;
  return isPoorDayWarning ? [widgetMessages(language)('poorDay')] : names;
}

function formatActivityLine(names: string[], kind: ActivityKind, language: Language): ActivityLine {
  const { separator, maxLength } = ACTIVITY_FORMATS[language];
  const visibleNames: string[] = [];
  for (const name of names) {
    if ([...visibleNames, name].join(separator).length <= maxLength) visibleNames.push(name);
  }
  // If every name exceeds `maxLength`, the layout truncates the first.
  if (visibleNames.length === 0) visibleNames.push(...names.slice(0, 1));
  const omittedCount = names.length - visibleNames.length;
  return {
    label: widgetMessages(language)(kind),
    text: names.length > 0 ? visibleNames.join(separator) : WORDING[language].list([]),
    overflow: omittedCount > 0 ? `+${omittedCount}` : '',
  };
}

export function getMessageContent(
  reason: 'outOfRange' | 'expired',
  language: Language,
): MessageContent {
  const t = widgetMessages(language);
  const title = t(`${reason}.title`);
  const body = t(`${reason}.body`);
  const label = `${title}\n${body}`;
  return { kind: 'message', title, body, accessibilityLabel: { small: label, medium: label } };
}

/** Every string that the Android widgets, the iOS widget and the preview show at `now`. */
export function getWidgetContent(now: WallClock, language: Language): WidgetContent {
  if (!isSupported(wallClockParts(now).date)) return getMessageContent('outOfRange', language);

  const t = widgetMessages(language);
  const wording = WORDING[language];
  const record = dayRecordAt(now);
  const lunarDate = wording.lunarDate({
    month: record.lunarMonth,
    day: record.lunarDay,
    isLeap: record.isLeapMonth,
  });
  const dateFields = {
    date: wording.monthDay(record.solarDate),
    weekday: wording.weekday(record.solarDate),
    pillar: wording.pillar(record.dayGZ),
    lunarDate,
  };
  const solarDate = t(record.turned ? 'solarDateTurned' : 'solarDate', dateFields);
  const compassPoint = wording.names.compassPoint[record.wealthDir];
  const directionName = wording.names.direction[record.wealthDir];
  const suitable = getActivityNames(record, 'suitable', language);
  const avoid = getActivityNames(record, 'avoid', language);
  const dayLabel = t('accessibilityLabel', { solarDate, lunarDate, direction: directionName });
  const activitiesLabel = t('activitiesAccessibilityLabel', {
    suitable: wording.list(suitable),
    avoid: wording.list(avoid),
  });

  return {
    kind: 'day',
    direction: record.wealthDir,
    small: { caption: t('wealthCaption'), direction: compassPoint, lunarDate, solarDate },
    medium: {
      header: t(record.turned ? 'headerTurned' : 'header', dateFields),
      caption: almanacMessages(language)('wealth'),
      direction: language === 'en' ? directionName : compassPoint,
    },
    suitable: formatActivityLine(suitable, 'suitable', language),
    avoid: formatActivityLine(avoid, 'avoid', language),
    accessibilityLabel: { small: dayLabel, medium: `${dayLabel} ${activitiesLabel}` },
  };
}
