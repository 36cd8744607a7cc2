import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Divider, Tag, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { ZodiacMonth } from '@/lib/fortune';
import { zodiacMessages } from '@/locales/zodiac';
import { Highlight } from '../Highlight';
import { Verse } from '../Verse';
import { StandingTags } from './StandingTags';

interface Props {
  year: number;
  month: ZodiacMonth;
  isNow: boolean;
}

export function MonthCard({ year, month, isNow }: Props): ReactElement {
  const t = useMessages(zodiacMessages);
  const w = useWording();
  return (
    <Card role="article" className="gap-3 p-4">
      {isNow && <Highlight />}
      <View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text role="heading" aria-level={3} variant="heading" tone="accent">
            {w.lunarMonth(month.month)}
          </Text>
          <View className="grow items-start">
            {isNow && <Tag label={t('thisMonth')} tone="accent" />}
          </View>
          <StandingTags standing={month} />
        </View>
        {month.spans.map(({ isLeap, from, to }) => {
          // The last months run on into the next Gregorian year, which is then named.
          const [first, last] = [from, to].map((date) =>
            date.startsWith(String(year)) ? w.monthDay(date) : w.date(date, 'short'),
          );
          const span = t('span', { from: first, to: last });
          return (
            <Text key={from} variant="label" tone="soft">
              {isLeap ? t('leapSpan', { month: w.lunarMonth(month.month, true), span }) : span}
            </Text>
          );
        })}
      </View>
      <Verse verse={month.verse} />
      <Divider />
      <Text variant="secondary" tone="soft">
        {month.advice}
      </Text>
    </Card>
  );
}
