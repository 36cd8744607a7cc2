import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HourList } from '@/components/almanac/HourList';
import { DateTitle } from '@/components/calendar/DateTitle';
import { ShareDayButtons } from '@/components/dates/ShareDayButtons';
import {
  Banner,
  Deferred,
  Footnote,
  IconButton,
  Screen,
  Section,
  type Action,
} from '@/components/ui';
import { WhyHost } from '@/components/why/WhyHost';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useCurrentHour, useDayRecord, useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { addDays, isSupported, solarParts, type IsoDate } from '@/lib/calendar';
import { almanacMessages } from '@/locales/almanac';
import { commonMessages } from '@/locales/common';
import { ActivityRow } from './ActivityRow';
import { DirectionRows } from './DirectionRows';
import { HourGrid } from './HourGrid';
import { Masthead } from './Masthead';
import { OccasionRows } from './OccasionRows';
import { DoubleRule } from './PageParts';
import { SpiritRows } from './SpiritRows';

function show(date: IsoDate): void {
  router.setParams({ date });
}

function stepTo(date: IsoDate, label: string): Action {
  return { label, disabled: !isSupported(date), onPress: () => show(date) };
}

export function DayScreen({ date }: { date: IsoDate }): ReactElement {
  const t = useMessages(almanacMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const { stacked } = useLayout();
  const record = useDayRecord(date);
  const isToday = useToday() === date;
  const hoursAreOver = !useCurrentHour(record) && isToday;
  const next = stepTo(addDays(date, 1), t('nextDay'));

  return (
    <WhyHost>
      <Screen
        title={
          <DateTitle
            title={stacked ? w.monthDay(date) : w.date(date, 'short')}
            detail={stacked ? w.year(solarParts(date).year) : undefined}
            date={date}
            onChange={show}
          />
        }
        actions={
          <View className="flex-row rounded-full bg-well">
            <IconButton icon="arrow-back" {...stepTo(addDays(date, -1), t('previousDay'))} />
            <IconButton icon="arrow-forward" {...next} />
          </View>
        }
      >
        {hoursAreOver && (
          <Banner icon="moon-outline" title={t('turned')} body={t('turnedAway')} action={next} />
        )}
        <DoubleRule>
          <Masthead record={record} />
          <ActivityRow record={record} side="suitable" />
          <ActivityRow record={record} side="avoid" />
          <OccasionRows record={record} />
          <DirectionRows record={record} />
          <SpiritRows record={record} />
        </DoubleRule>
        <Footnote>{t('tapToLearn')}</Footnote>
        <Deferred>
          <ShareDayButtons key={date} date={date} />
          <Section title={t('hours')}>
            <HourGrid record={record} />
            <HourList record={record} />
          </Section>
          <Footnote>{common('folkCustom')}</Footnote>
        </Deferred>
      </Screen>
    </WhyHost>
  );
}
