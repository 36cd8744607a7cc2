import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/ui';
import type { Needle } from '@/hooks/compass/needle';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { compassMessages } from '@/locales/compass';
import { readingValues } from './wording';

/** "000°" is this many ems wide. */
const NUMERAL_EMS = 2.3;

/** Its columns and lines keep their size, so that nothing shifts as the reading changes. */
export function Readout({ needle }: { needle: Needle }): ReactElement {
  const t = useMessages(compassMessages);
  const w = useWording();
  const { stacked, scale } = useLayout();
  const degrees = useStore(needle, (reading) => reading.degrees);
  const values = degrees === null ? null : readingValues(degrees, w);
  const fontSize = stacked ? 42 : 52;
  const english = w.language === 'en';
  const detail = t('reading.detail', values ?? {});

  return (
    <View
      accessible
      role="group"
      aria-label={values ? t('reading.spoken', values) : t('reading.none')}
      className="flex-row items-center justify-center gap-3"
    >
      <Text
        variant="numeral"
        face="han"
        bold
        tone={values ? 'text' : 'faint'}
        allowFontScaling={false}
        className="text-right"
        style={{ fontSize, lineHeight: 68, width: fontSize * NUMERAL_EMS }}
      >
        {degrees === null ? '–' : `${degrees}°`}
      </Text>
      <View className="h-12 w-px bg-line" />
      <View className="shrink" style={{ width: (english ? 140 : 108) * scale }}>
        <Text variant="heading" tone={values ? 'text' : 'faint'}>
          {values ? t('reading.facing', values) : t('reading.none')}
        </Text>
        <Text variant={english ? 'caption' : 'label'} tone="soft">
          {values ? detail : detail.replace(/.+/g, '\u00a0')}
        </Text>
      </View>
    </View>
  );
}
