import type { ReactElement } from 'react';
import { Icon, ListRow, RowGroup, Section, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { starsOfYear } from '@/lib/fortune/stars';
import { sectorsOf } from '@/lib/fortune/trigram';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { readingMessages } from '@/locales/reading';
import { WhyButton } from '../WhyButton';
import { explainDirections, explainStars } from './explanations';
import { openCompass, type Shown } from './shown';

const COMPASS = <Icon name="compass-outline" tone="accent" />;

export function SectorList({ kind, ...shown }: Shown & { kind: 'good' | 'bad' }): ReactElement {
  const t = useMessages(readingMessages);
  const names = useMessages(fortuneNamesMessages);
  const w = useWording();
  const title = t(`directions.${kind}`);
  const sectors = sectorsOf(shown.reading.trigram).filter(({ good }) => good === (kind === 'good'));
  return (
    <Section
      title={title}
      aside={<WhyButton title={title} explain={() => explainDirections(shown, kind, w)} />}
    >
      <RowGroup>
        {sectors.map(({ name, direction }) => (
          <ListRow
            key={name}
            label={`${names(`sector.${name}`)} · ${w.names.direction[direction]}`}
            detail={t(`use.${name}`)}
            end={COMPASS}
            onPress={() => openCompass(shown, name)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function StarList(shown: Shown): ReactElement {
  const t = useMessages(readingMessages);
  const names = useMessages(fortuneNamesMessages);
  const w = useWording();
  const title = t('stars.title');
  return (
    <Section
      title={title}
      aside={<WhyButton title={title} explain={() => explainStars(shown, w)} />}
    >
      <RowGroup>
        {starsOfYear(shown.reading.springYear).map(({ name, direction }) => (
          <ListRow
            key={name}
            label={`${names(`star.${name}`)} · ${w.names.direction[direction]}`}
            detail={t(`stars.use.${name}`)}
            end={COMPASS}
            onPress={() => openCompass(shown, name)}
          />
        ))}
        <Text variant="secondary" tone="soft" className="px-4 py-3">
          {t('stars.note')}
        </Text>
      </RowGroup>
    </Section>
  );
}
