import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DatePickerSheet } from '@/components/calendar/DatePickerSheet';
import { Button, Chip, EmptyState, IconButton, Pager, Screen } from '@/components/ui';
import { WhyHost } from '@/components/why/WhyHost';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useShownDate } from '@/hooks/useShownDate';
import { useTemperatureRefresh } from '@/hooks/useWeather';
import { useWording } from '@/hooks/useWording';
import { dateOfDay, dayNumber, isSupported, yearMonthOf } from '@/lib/calendar';
import { commonMessages } from '@/locales/common';
import { todayMessages } from '@/locales/today';
import { QuickCards } from './QuickCards';
import { TodayPage } from './TodayPage';
import { Tray } from './Tray';

export function TodayScreen(): ReactElement {
  const t = useMessages(todayMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const { narrow } = useLayout();
  const { date, today, show } = useShownDate();
  const [picking, setPicking] = useState(false);
  const live = date === today;
  const month = {
    icon: 'calendar-outline',
    label: t('month'),
    onPress: () => router.navigate(`/month/${yearMonthOf(date)}`),
  } as const;
  useTemperatureRefresh();

  return (
    <WhyHost>
      {isSupported(date) ? (
        <Screen
          tab
          scroll={false}
          titleSize="heading"
          title={w.yearMonth(date, live && !narrow ? 'long' : 'short')}
          actions={
            <>
              {!live && (
                <Chip
                  on
                  label={t(narrow ? 'returnShort' : 'return')}
                  spokenAs={common('backToToday')}
                  onPress={() => show(today)}
                />
              )}
              {narrow && !live ? <IconButton tone="accent" {...month} /> : <Chip {...month} />}
            </>
          }
        >
          <Pager
            page={dayNumber(date)}
            hasPage={(day) => isSupported(dateOfDay(day))}
            onChange={(day) => show(dateOfDay(day))}
            renderPage={(day) => (
              <TodayPage date={dateOfDay(day)} live={dateOfDay(day) === today} />
            )}
          />
          <Tray>
            <QuickCards date={date} live={live} onPickDate={() => setPicking(true)} />
          </Tray>
        </Screen>
      ) : (
        <Screen tab title={w.date(date)}>
          <EmptyState
            glyph={common('outOfRange.glyph')}
            title={common('outOfRange.title')}
            body={t('checkClock')}
          >
            <Button label={t('lookUp')} onPress={() => setPicking(true)} />
          </EmptyState>
        </Screen>
      )}
      {picking && <DatePickerSheet date={date} onChange={show} onClose={() => setPicking(false)} />}
    </WhyHost>
  );
}
