import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ClashedPeople } from '@/components/almanac/ClashedPeople';
import { openCompass } from '@/components/almanac/compassLink';
import { MiniDial } from '@/components/almanac/MiniDial';
import { Card, Divider, GradientBlock, Separated, Tap, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { DayRecord } from '@/lib/almanac';
import { almanacMessages } from '@/locales/almanac';

export function DirectionsCard({
  record,
  live,
}: {
  record: DayRecord;
  live: boolean;
}): ReactElement {
  const t = useMessages(almanacMessages);
  const w = useWording();
  const layout = useLayout();
  const english = w.language === 'en';
  const stacked = layout.stacked || (english && layout.narrow);
  const { direction, compassPoint, sign } = w.names;
  const { clashDir } = record;
  const cells = [
    ...(['wealth', 'joy'] as const).map((mode) => ({
      mode,
      label: t(mode),
      value: compassPoint[record[`${mode}Dir`]],
      // English abbreviates the direction, which a screen reader would spell out.
      spokenSuffix: english ? `, ${direction[record[`${mode}Dir`]]}` : '',
    })),
    {
      mode: 'clash' as const,
      label: t('clashLabel', { sign: sign[record.clashZodiac] }),
      value: t('shaShort', { direction: direction[clashDir] }),
      spokenSuffix: '',
    },
  ];

  return (
    <Card>
      <View className="min-h-21 flex-row">
        <GradientBlock gradient="bronze" width={layout.narrow ? 76 : 88}>
          <MiniDial direction={record.wealthDir} size={layout.narrow ? 64 : 72} />
        </GradientBlock>
        <View className={`flex-1 ${stacked ? '' : 'flex-row'}`}>
          <Separated by={stacked ? <Divider /> : <View className="my-3.5 w-px bg-line" />}>
            {cells.map(({ mode, label, value, spokenSuffix }) => (
              <Tap
                key={mode}
                aria-label={`${label} ${value}${spokenSuffix}`}
                onPress={() => openCompass(mode, live ? undefined : record.solarDate)}
                className={`min-h-touch min-w-touch grow items-center py-1 ${stacked ? 'flex-row flex-wrap justify-between gap-x-2 px-3' : 'justify-center'}`}
              >
                <Text variant="label" tone="soft">
                  {label}
                </Text>
                <Text
                  variant={english || layout.narrow ? 'header' : 'title'}
                  tone={mode === 'wealth' ? 'accent' : 'text'}
                >
                  {value}
                </Text>
              </Tap>
            ))}
          </Separated>
        </View>
      </View>
      <ClashedPeople record={record} className="border-t border-line px-4 py-2" />
    </Card>
  );
}
