import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, RadioRow, RowGroup, Seal, Section, Text, WhySheet } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { DayRecord } from '@/lib/almanac';
import type { Chart, Mode, Selection } from '@/lib/compass';
import { sectorsOf } from '@/lib/fortune/trigram';
import { commonMessages } from '@/locales/common';
import { compassMessages } from '@/locales/compass';
import { capitalised } from '@/locales/wording';
import { targetName } from './wording';

export function FetusTaboos({ day }: { day: DayRecord }): ReactElement {
  const t = useMessages(compassMessages);
  const { names } = useWording();
  const advice = day.fetusTaboos.length - 1;
  return (
    <Section title={t('taboos')}>
      <Card className="flex-row gap-3 p-4">
        <Seal kind="avoid" />
        <View role="list" className="flex-1 gap-1">
          {day.fetusTaboos.map((taboo, index) => (
            <View key={taboo} role="listitem">
              <Text
                {...(index === advice ? { variant: 'secondary', tone: 'soft' } : { bold: true })}
              >
                {names.fetusTaboo[taboo]}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

interface TargetsProps extends Pick<Selection, 'target'> {
  chart: Chart;
  onChange: (target: Selection['target']) => void;
}

/** A person's sectors and stars, any of which the spoon can point at. */
export function Targets({ chart, target, onChange }: TargetsProps): ReactElement[] {
  const t = useMessages(compassMessages);
  const w = useWording();
  const sectors = sectorsOf(chart.trigram);
  const groups = [
    { group: 'good', places: sectors.filter(({ good }) => good) },
    { group: 'stars', places: chart.stars },
    { group: 'bad', places: sectors.filter(({ good }) => !good) },
  ] as const;

  return groups
    .filter(({ places }) => places.length > 0)
    .map(({ group, places }) => (
      <Section key={group} title={t(`places.${group}`)}>
        <RowGroup role="radiogroup" aria-label={t(`places.${group}`)}>
          {places.map(({ name, direction }) => (
            <RadioRow
              key={name}
              label={targetName(name, w)}
              value={capitalised(w.names.direction[direction])}
              on={name === target}
              onPress={() => onChange(name)}
            />
          ))}
        </RowGroup>
        {group === 'stars' && (
          <Text variant="label" tone="faint" className="px-1">
            {t('places.starNote')}
          </Text>
        )}
      </Section>
    ));
}

export function WhyButton({ mode, day }: { mode: Mode; day: DayRecord }): ReactElement {
  const t = useMessages(compassMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="plain"
        icon="help-circle-outline"
        label={common('why')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <WhySheet
          title={t(`mode.${mode}`)}
          meaning={t(`why.meaning.${mode}`)}
          working={[t(`why.working.${mode}`, { day: w.pillar(day.dayGZ, 'day') }), t('why.dial')]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
