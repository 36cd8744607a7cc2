import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { RadioRow, RowGroup, Section, Tag, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { compassSourceMessages } from '@/locales/compassSource';
import { chooseCompassSource, COMPASS_SOURCES, compassStore } from '@/stores/compass';

export function CompassSourceSection(): ReactElement {
  const t = useMessages(compassSourceMessages);
  const chosen = useSaved(compassStore).value.source;
  return (
    <Section title={t('title')}>
      <RowGroup role="radiogroup" aria-label={t('title')}>
        {COMPASS_SOURCES.map((source) => (
          <RadioRow
            key={source}
            label={t(source)}
            badge={source === 'orientation' && <Tag tone="accent" label={t('recommended')} />}
            on={source === chosen}
            onPress={() => chooseCompassSource(source)}
          />
        ))}
      </RowGroup>
      <Text variant="label" tone="faint" className="px-1">
        {t(Platform.OS === 'web' ? 'browserNote' : 'phoneNote')}
      </Text>
    </Section>
  );
}
