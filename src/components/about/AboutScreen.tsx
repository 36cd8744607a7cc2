import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { SutraCredits } from '@/components/sutras/SutraCredits';
import {
  Card,
  Definition,
  Footnote,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Sheet,
  Text,
} from '@/components/ui';
import { RADII } from '@/constants/tokens';
import { TYME4TS_LICENCE } from '@/data/generated/licence';
import { useMessages } from '@/hooks/useMessages';
import { aboutMessages } from '@/locales/about';
import { commonMessages } from '@/locales/common';
import { moreMessages } from '@/locales/more';
import { APP_CONFIG } from '@/services/appConfig';

const ICON = require('../../../assets/icons/icon.png') as number;
const CREDITS = [
  'calendar',
  'activities',
  'deities',
  'cities',
  'dreams',
  'writing',
  'type',
  'files',
] as const;

export function AboutScreen(): ReactElement {
  const t = useMessages(aboutMessages);
  const common = useMessages(commonMessages);
  const more = useMessages(moreMessages);
  const [reading, setReading] = useState(false);
  return (
    <Screen title={more('about')}>
      <Card className="items-center gap-1 p-4 pt-6">
        <Image
          aria-hidden
          source={ICON}
          style={{ width: 88, height: 88, borderRadius: RADII.card }}
        />
        <Text variant="title" className="mt-2">
          {common('appName')}
        </Text>
        <Text variant="label" tone="faint">
          {t('version', { version: APP_CONFIG.version ?? '' })}
        </Text>
        <Text variant="secondary" tone="soft" className="mt-2">
          {t('story')}
        </Text>
      </Card>
      <Section title={t('sources')}>
        <RowGroup>
          {CREDITS.map((credit) => (
            <Definition
              key={credit}
              name={t(`credit.${credit}.title`)}
              meaning={t(`credit.${credit}.body`)}
            />
          ))}
          <ListRow label={t('licence')} onPress={() => setReading(true)} />
        </RowGroup>
      </Section>
      <SutraCredits />
      <Footnote>{t('custom')}</Footnote>
      {reading && (
        <Sheet title={t('licence')} onClose={() => setReading(false)}>
          <Text variant="secondary" tone="soft">
            {TYME4TS_LICENCE}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
