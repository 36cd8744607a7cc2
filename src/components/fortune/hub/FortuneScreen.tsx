import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DreamsScreen } from '@/components/lazyScreens';
import {
  Button,
  Chip,
  EmptyState,
  Footnote,
  GatewayRow,
  RowGroup,
  Screen,
  Section,
  Skeleton,
} from '@/components/ui';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { useMessages } from '@/hooks/useMessages';
import { usePreload } from '@/hooks/usePreload';
import { useSaved } from '@/hooks/useSaved';
import { commonMessages } from '@/locales/common';
import { fortuneMessages } from '@/locales/fortune';
import { profilesStore } from '@/stores/profiles';
import {
  BoneTableScreen,
  EditProfileScreen,
  NewProfileScreen,
  ReadingScreen,
  ZodiacScreen,
} from '../screens';
import { PersonRow } from './PersonRow';

const ROWS_IN_VIEW = 9;

const PRELOADERS = [
  ReadingScreen,
  NewProfileScreen,
  EditProfileScreen,
  ZodiacScreen,
  BoneTableScreen,
  DreamsScreen,
].map((screen) => screen.preload);

const GATEWAYS = [
  { name: 'zodiac', href: '/zodiac', gradient: 'zodiac' },
  { name: 'bones', href: '/bone-weight', gradient: 'bronze' },
  { name: 'dreams', href: '/dreams', gradient: 'dream' },
] as const;

function addPerson(): void {
  router.navigate('/profile/new');
}

function People(): ReactElement {
  const t = useMessages(fortuneMessages);
  const { status, value } = useSaved(profilesStore);
  const painted = useAfterFirstPaint();
  if (status === 'loading') return <Skeleton />;
  if (value.profiles.length === 0) {
    return (
      <EmptyState glyph={t('empty.glyph')} title={t('empty.title')} body={t('empty.body')}>
        <Button label={t('empty.action')} onPress={addPerson} />
      </EmptyState>
    );
  }
  return (
    <RowGroup>
      {value.profiles.slice(0, painted ? undefined : ROWS_IN_VIEW).map((profile) => (
        <PersonRow key={profile.id} profile={profile} />
      ))}
    </RowGroup>
  );
}

export function FortuneScreen(): ReactElement {
  const t = useMessages(fortuneMessages);
  const common = useMessages(commonMessages);
  usePreload(PRELOADERS);
  return (
    <Screen
      tab
      title={common('tabs.fortune')}
      actions={<Chip icon="add" label={t('add')} onPress={addPerson} />}
    >
      <Section title={t('people')}>
        <People />
      </Section>
      <Section title={t('lookUp')}>
        {GATEWAYS.map(({ name, ...row }) => (
          <GatewayRow
            key={name}
            glyph={t(`${name}.glyph`)}
            title={t(`${name}.title`)}
            line={t(`${name}.line`)}
            {...row}
          />
        ))}
      </Section>
      <Footnote>{common('folkCustom')}</Footnote>
    </Screen>
  );
}
