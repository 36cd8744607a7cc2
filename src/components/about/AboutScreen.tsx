import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { LicensesScreen } from '@/components/lazyScreens';
import { SutraCredits } from '@/components/sutras/SutraCredits';
import {
  Card,
  Definition,
  Footnote,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { RADII } from '@/constants/tokens';
import { useMessages } from '@/hooks/useMessages';
import { usePreload } from '@/hooks/usePreload';
import { aboutMessages } from '@/locales/about';
import { commonMessages } from '@/locales/common';
import { moreMessages } from '@/locales/more';
import { APP_CONFIG } from '@/services/appConfig';

const ICON = require('../../../assets/icons/icon.png') as number;
const PRELOADERS = [LicensesScreen.preload];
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
  usePreload(PRELOADERS);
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
          <ListRow label={t('licenses')} onPress={() => router.navigate('/licenses')} />
        </RowGroup>
      </Section>
      <SutraCredits />
      <Footnote>{t('custom')}</Footnote>
    </Screen>
  );
}
