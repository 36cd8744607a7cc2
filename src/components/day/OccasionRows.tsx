import type { ReactElement } from 'react';
import { View } from 'react-native';
import { termLines } from '@/components/almanac/phrases';
import { Text } from '@/components/ui';
import type { Topic } from '@/components/why/topics';
import { Ask } from '@/components/why/WhyHost';
import type { ColourName } from '@/constants/tokens';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { cautionsOf, deitiesOn, festivalsOf, isPardonDay, type DayRecord } from '@/lib/almanac';
import { almanacMessages } from '@/locales/almanac';
import { Line, Rows } from './PageParts';

/** Cautions, 天赦, festivals and deities where the day has them, and its solar term. */
export function OccasionRows({ record }: { record: DayRecord }): ReactElement {
  const t = useMessages(almanacMessages);
  const w = useWording();
  const [term, termDetail] = termLines(record, w);
  const deities = deitiesOn(record.solarDate).map(({ name }) => name[w.language]);

  const row = (topic: Topic, label: string, value: string, tone: ColourName): ReactElement => (
    <Ask key={value} topic={topic} record={record}>
      <Line label={label}>
        <Text variant="value" tone={tone}>
          {value}
        </Text>
      </Line>
    </Ask>
  );

  return (
    <Rows>
      {cautionsOf(record).map(({ name }) =>
        row({ caution: name }, t('cautions'), w.names.caution[name], 'caution'),
      )}
      {isPardonDay(record) && row('pardon', t('luckyDay'), t('pardon'), 'accent')}
      {festivalsOf(record).map((festival) =>
        row({ festival }, t('festivals'), w.names.festival[festival], 'accent'),
      )}
      {deities.length > 0 && row('deities', t('deities'), deities.join('\n'), 'text')}
      <Ask topic="term" record={record}>
        <Line label={t('term')}>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="value" tone={record.solarTerm ? 'accent' : 'text'} className="shrink">
              {term}
            </Text>
            <Text variant="secondary" tone="soft" className="shrink">
              {termDetail}
            </Text>
          </View>
        </Line>
      </Ask>
    </Rows>
  );
}
