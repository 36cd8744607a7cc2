import { router } from 'expo-router';
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { DateTitle } from '@/components/calendar/DateTitle';
import { DeityMark, FastMark } from '@/components/calendar/DayCell';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthStepper } from '@/components/calendar/MonthStepper';
import { Card, Chip, Deferred, Divider, Screen, Text } from '@/components/ui';
import { useFastDays } from '@/hooks/useFastDays';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import {
  addDays,
  addMonths,
  isSupported,
  toLunar,
  weeksOfMonth,
  yearMonthOf,
  yearPillar,
  type IsoDate,
} from '@/lib/calendar';
import { calendarMessages } from '@/locales/calendar';
import { commonMessages } from '@/locales/common';
import type { Wording } from '@/locales/wording';
import { DayPreview } from './DayPreview';

/** The lunar months that a solar month runs through: 丙午年 冬月至臘月. */
function lunarSpan(first: IsoDate, w: Wording): string {
  const [start, end] = [first, addDays(addMonths(first, 1), -1)].map(toLunar);
  const [from, to] = [start, end].map(({ month, isLeap }) => w.lunarMonth(month, isLeap));
  const [year, nextYear] = [start, end].map((lunar) => w.pillar(yearPillar(lunar.year), 'year'));
  const withinYear = from === to ? 'spanOne' : 'span';
  return calendarMessages(w.language)(year === nextYear ? withinYear : 'spanYears', {
    year,
    nextYear,
    from,
    to,
  });
}

function Key({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      {children}
      <Text variant="label" tone="soft">
        {label}
      </Text>
    </View>
  );
}

export function MonthScreen({ first }: { first: IsoDate }): ReactElement {
  const t = useMessages(calendarMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const today = useToday();
  const isFastDay = useFastDays();
  const { narrow } = useLayout();
  const [tapped, setTapped] = useState(today);
  const selected = yearMonthOf(tapped) === yearMonthOf(first) ? tapped : first;
  const hasFastDays = weeksOfMonth(first).flat().filter(isSupported).some(isFastDay);

  const select = useCallback(
    (date: IsoDate) => {
      setTapped(date);
      if (yearMonthOf(date) !== yearMonthOf(first)) router.setParams({ month: yearMonthOf(date) });
    },
    [first],
  );

  return (
    <Screen
      title={t('title')}
      actions={
        <Chip
          label={narrow ? t('legendToday') : common('backToToday')}
          disabled={!isSupported(today)}
          onPress={() => select(today)}
        />
      }
    >
      {/* On a small phone the grid takes the page's edges too, to keep its cells thumb-sized. */}
      <Card className={narrow ? '-mx-3 pt-1' : 'px-2 pt-1'}>
        <MonthStepper date={selected} onChange={select}>
          <DateTitle
            title={w.yearMonth(first)}
            detail={lunarSpan(first, w)}
            date={selected}
            onChange={select}
          />
        </MonthStepper>
        <View className="mt-2 h-1 border-y border-accent" />
        <MonthGrid selected={selected} onSelect={select} isFastDay={isFastDay} />
        <Divider className="mt-1" />
        <View className="flex-row flex-wrap justify-center gap-x-4 p-2">
          {hasFastDays && (
            <Key label={t('legendFast')}>
              <FastMark />
            </Key>
          )}
          <Key label={t('legendDeity')}>
            <DeityMark />
          </Key>
          <Key label={t('legendToday')}>
            <View className="h-3.5 w-3.5 rounded-[4px] border-2 border-accent" />
          </Key>
        </View>
      </Card>
      <Deferred>
        <DayPreview date={selected} />
      </Deferred>
    </Screen>
  );
}
