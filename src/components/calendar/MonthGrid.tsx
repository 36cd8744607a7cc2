import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { isSupported, weeksOfMonth, yearMonthOf, type IsoDate } from '@/lib/calendar';
import { DayCell } from './DayCell';

interface Props {
  /** The grid shows this date's month. */
  selected: IsoDate;
  onSelect: (date: IsoDate) => void;
  /** Given, the cells carry their marks for vegetarian and deity days. */
  isFastDay?: (date: IsoDate) => boolean;
}

export function MonthGrid({ selected, onSelect, isFastDay }: Props): ReactElement {
  const w = useWording();
  const today = useToday();
  const { contentWidth, scale } = useLayout();
  return (
    <View>
      <View aria-hidden className="flex-row py-1">
        {w.names.weekdayNarrow.map((name, weekday) => (
          <Text
            key={name}
            variant="label"
            bold
            tone={weekday % 6 === 0 ? 'accent' : 'soft'}
            className="flex-1 text-center"
          >
            {name}
          </Text>
        ))}
      </View>
      <Divider className="mb-1" />
      <View role="radiogroup" aria-label={w.yearMonth(selected)}>
        {weeksOfMonth(selected).map((week, row) => (
          <View key={row} className="flex-row">
            {week.map((date, column) =>
              isSupported(date) ? (
                <DayCell
                  key={column}
                  date={date}
                  inMonth={yearMonthOf(date) === yearMonthOf(selected)}
                  isToday={date === today}
                  selected={date === selected}
                  marked={isFastDay !== undefined}
                  isFastDay={isFastDay?.(date) ?? false}
                  width={contentWidth / 7}
                  scale={scale}
                  onPress={onSelect}
                />
              ) : (
                <View key={column} className="flex-1" />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
