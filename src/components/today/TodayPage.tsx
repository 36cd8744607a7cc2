import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner, COLUMN, Divider } from '@/components/ui';
import { WeatherStrip } from '@/components/weather/WeatherStrip';
import { useMessages } from '@/hooks/useMessages';
import { useDayRecord } from '@/hooks/useNow';
import type { IsoDate } from '@/lib/calendar';
import { almanacMessages } from '@/locales/almanac';
import { ActivitiesCard } from './ActivitiesCard';
import { DateHeader } from './DateHeader';
import { DirectionsCard } from './DirectionsCard';
import { HourRibbon } from './HourRibbon';
import { SeasonCard } from './SeasonCard';
import { WelcomeCard } from './WelcomeCard';

interface Props {
  date: IsoDate;
  /** It is today, and follows the clock. */
  live: boolean;
}

/** One day of the swipe. */
export const TodayPage = memo(function TodayPage({ date, live }: Props): ReactElement {
  const t = useMessages(almanacMessages);
  const record = useDayRecord(live ? undefined : date);
  const scroller = useRef<ScrollView>(null);
  const previousDate = useRef(date);

  // A phone's pager reuses its pages, and each day arrives scrolled to the top.
  useLayoutEffect(() => {
    // Skipped on mount, where scrolling would force an extra layout before the first paint.
    if (previousDate.current !== date) scroller.current?.scrollTo({ y: 0, animated: false });
    previousDate.current = date;
  }, [date]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${COLUMN} gap-2 px-4 pb-3`}
    >
      {live && <WelcomeCard />}
      <View className="-mb-2">
        <DateHeader record={record} />
        <Divider className="mt-1.5" />
        <WeatherStrip date={date} />
      </View>
      {record.turned && <Banner icon="moon-outline" title={t('turned')} body={t('turnedBody')} />}
      <DirectionsCard record={record} live={live} />
      <ActivitiesCard record={record} />
      <HourRibbon record={record} />
      <SeasonCard record={record} live={live} />
    </ScrollView>
  );
});
