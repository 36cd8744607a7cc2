import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dotted, termLines } from '@/components/almanac/phrases';
import { openDay } from '@/components/calendar/dayLink';
import { Card, Divider, Separated, Tap, Text } from '@/components/ui';
import { Ask } from '@/components/why/WhyHost';
import { useLayout } from '@/hooks/useLayout';
import { useWording } from '@/hooks/useWording';
import { nextDeityDay, type DayRecord } from '@/lib/almanac';
import { toLunar } from '@/lib/calendar';

function Lines({ titles, detail }: { titles: string[]; detail: string }): ReactElement {
  return (
    <>
      {titles.map((title) => (
        <Text key={title} variant="value">
          {title}
        </Text>
      ))}
      <Text variant="label" tone="soft">
        {detail}
      </Text>
    </>
  );
}

/** The solar term, and the day's deities or else the next day that has any. */
export function SeasonCard({ record, live }: { record: DayRecord; live: boolean }): ReactElement {
  const w = useWording();
  const stacked = useLayout().narrow || w.language === 'en';
  const [term, termDetail] = termLines(record, w);
  const next = nextDeityDay(record.solarDate);
  const half = 'shrink grow justify-center px-4 py-2.5';
  return (
    <Card className={stacked ? '' : 'flex-row'}>
      <Separated
        by={stacked ? <Divider className="mx-4" /> : <View className="my-2.5 w-px bg-line" />}
      >
        <Ask topic="term" record={record} className={half}>
          <Lines titles={[term]} detail={termDetail} />
        </Ask>
        {next && (
          <Tap
            className={half}
            onPress={() => (live ? router.navigate('/deities') : openDay(next.date))}
          >
            <Lines
              titles={next.deities.map(({ name }) => name[w.language])}
              detail={dotted(
                w.lunarDate(toLunar(next.date)),
                live ? w.relativeDay(next.date, record.solarDate) : w.monthDay(next.date),
              )}
            />
          </Tap>
        )}
      </Separated>
    </Card>
  );
}
