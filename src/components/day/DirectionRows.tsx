import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ClashedPeople } from '@/components/almanac/ClashedPeople';
import { openCompass, type DayCompass } from '@/components/almanac/compassLink';
import { clashAgesLine, clashLine } from '@/components/almanac/phrases';
import { IconButton, Text } from '@/components/ui';
import { Ask } from '@/components/why/WhyHost';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { fetusSpiritOf, type DayRecord } from '@/lib/almanac';
import { almanacMessages } from '@/locales/almanac';
import { Columns, Line, Rows } from './PageParts';

export function DirectionRows({ record }: { record: DayRecord }): ReactElement {
  const t = useMessages(almanacMessages);
  const w = useWording();
  const { stacked } = useLayout();

  const compass = (mode: DayCompass): ReactElement => (
    <IconButton
      icon="compass-outline"
      tone="accent"
      label={t('openCompass', { target: t(mode) })}
      onPress={() => openCompass(mode, record.solarDate)}
    />
  );

  return (
    <Rows>
      <Columns stacked={stacked}>
        {(['wealth', 'joy', 'fortune'] as const).map((god) => (
          <View key={god} className="grow flex-row items-center">
            <Ask
              topic={god}
              record={record}
              className={`grow py-2 pl-3.5 ${stacked ? 'flex-row items-center gap-3' : ''}`}
            >
              <Text variant="label" tone="soft">
                {t(god)}
              </Text>
              <Text variant="heading">{w.names.compassPoint[record[`${god}Dir`]]}</Text>
            </Ask>
            {god !== 'fortune' && compass(god)}
          </View>
        ))}
      </Columns>
      <View className="flex-row">
        <Ask topic="clash" record={record} className="-mr-3.5 flex-1">
          <Line label={t('clash')}>
            <Text variant="value">{clashLine(record, w)}</Text>
            <Text variant="secondary" tone="soft">
              {clashAgesLine(record, w)}
            </Text>
            <ClashedPeople record={record} />
          </Line>
        </Ask>
        {compass('clash')}
      </View>
      <View className="flex-row">
        <Ask topic="fetus" record={record} className="-mr-3.5 flex-1">
          <Line label={t('fetus')}>
            <Text variant="value">{w.fetusSpirit(fetusSpiritOf(record.dayGZ))}</Text>
            <Text variant="secondary" tone="soft">
              {record.fetusTaboos
                .map((taboo) => t('sentence', { words: w.names.fetusTaboo[taboo] }))
                .join('')}
            </Text>
          </Line>
        </Ask>
        {compass('fetus')}
      </View>
    </Rows>
  );
}
