import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tap, Text } from '@/components/ui';
import { TYPE, type ColourName } from '@/constants/tokens';
import { useWording } from '@/hooks/useWording';
import { dayRecord, deitiesOn, festivalsOf, type DayRecord } from '@/lib/almanac';
import { solarParts, toLunar, weekdayOf, type IsoDate } from '@/lib/calendar';
import { calendarMessages } from '@/locales/calendar';
import type { Wording } from '@/locales/wording';

interface Props {
  date: IsoDate;
  inMonth: boolean;
  isToday: boolean;
  selected: boolean;
  /** The row of marks under the label; a picker leaves it out. */
  marked: boolean;
  isFastDay: boolean;
  width: number;
  scale: number;
  onPress: (date: IsoDate) => void;
}

/** A festival, else a term, else the lunar month on its first day, else the lunar day. */
function labelOf(
  record: DayRecord,
  w: Wording,
): { label: string; full?: string; notable: boolean } {
  const t = calendarMessages(w.language);
  const { names } = w;
  const { solarTerm: term, lunarMonth: month, lunarDay: day } = record;
  const [festival] = festivalsOf(record);
  if (festival)
    return { label: names.festivalShort[festival], full: names.festival[festival], notable: true };
  if (term)
    return { label: names.solarTermShort[term], full: names.solarTerm[term], notable: true };
  if (day > 1) return { label: t('cellDay', { day, name: w.lunarDay(day) }), notable: false };
  const key = record.isLeapMonth ? 'cellLeapMonth' : 'cellMonth';
  return { label: t(key, { month, name: w.lunarMonth(month) }), notable: true };
}

export function FastMark({ inverse }: { inverse?: boolean }): ReactElement {
  return <View className={`h-1.5 w-1.5 rounded-full ${inverse ? 'bg-onAccent' : 'bg-jade'}`} />;
}

export function DeityMark({ inverse }: { inverse?: boolean }): ReactElement {
  const fill = inverse ? 'bg-onAccent' : 'bg-accent';
  return <View className={`h-1.5 w-1.5 ${fill}`} style={{ transform: [{ rotate: '45deg' }] }} />;
}

export const DayCell = memo(function DayCell(props: Props): ReactElement {
  const { date, inMonth, isToday, selected, marked, isFastDay } = props;
  const w = useWording();
  const t = calendarMessages(w.language);
  const { label, full, notable } = labelOf(dayRecord(date), w);
  const deity = deitiesOn(date).find(({ major }) => major);
  const hasMarks = marked && inMonth && (isFastDay || deity !== undefined);
  const toneOf = (stressed: boolean, plain: ColourName): ColourName => {
    if (selected) return 'onAccent';
    if (!inMonth) return 'faint';
    return stressed ? 'accent' : plain;
  };
  // Seven columns cannot stack, so a label grows only while a word of it still fits its cell.
  const englishWordEms = notable ? 3.5 : 2.2;
  const widestWord =
    TYPE.caption.size * (w.language === 'en' ? englishWordEms : label.length + 0.2);
  const labelScale = Math.max(1, Math.min(props.scale, props.width / widestWord));
  const spoken = [
    w.date(date),
    w.weekday(date),
    w.lunarDate(toLunar(date)),
    isToday && t('legendToday'),
    full,
    deity?.name[w.language],
    isFastDay && t('legendFast'),
  ];

  return (
    <Tap
      role="radio"
      aria-checked={selected}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => props.onPress(date)}
      className={`min-h-touch flex-1 items-center rounded-cell py-1 ${selected ? 'bg-accent' : 'bg-transparent'}`}
    >
      {isToday && <View className="absolute inset-0 rounded-cell border-2 border-accent" />}
      <Text
        variant="heading"
        face="numeral"
        bold={inMonth}
        tone={toneOf(weekdayOf(date) % 6 === 0, 'text')}
        maxFontSizeMultiplier={1.2}
      >
        {solarParts(date).day}
      </Text>
      <Text
        tone={toneOf(notable, 'soft')}
        bold={notable && inMonth && w.language !== 'en'}
        allowFontScaling={false}
        className={`-mx-1 text-center ${marked && !hasMarks ? 'mb-3' : ''}`}
        style={{ fontSize: TYPE.caption.size * labelScale, lineHeight: 16 * labelScale }}
      >
        {label.replace(' ', '\n')}
      </Text>
      {hasMarks && (
        <View className="h-3 flex-row items-center gap-1.5">
          {isFastDay && <FastMark inverse={selected} />}
          {deity && <DeityMark inverse={selected} />}
        </View>
      )}
    </Tap>
  );
});
