import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountRow } from '@/components/account/AccountLinks';
import { BackupRow } from '@/components/backup/BackupRow';
import { CompassSourceSection } from '@/components/compass/CompassSourceSection';
import {
  AboutScreen,
  BackupScreen,
  PrivacyScreen,
  RemindersScreen,
} from '@/components/lazyScreens';
import { NotificationsOffBanner, RemindersRow } from '@/components/reminders/ReminderLinks';
import { ListRow, RowGroup, Screen, Section } from '@/components/ui';
import { CityRow } from '@/components/weather/CityRow';
import { WidgetRow } from '@/components/widget/WidgetRow';
import { useMessages } from '@/hooks/useMessages';
import { usePreload } from '@/hooks/usePreload';
import { moreMessages } from '@/locales/more';
import { LanguageChoice, TextSizeChoice, ThemeChoice } from './DisplayChoices';

const PRELOADERS = [RemindersScreen, BackupScreen, PrivacyScreen, AboutScreen].map(
  (screen) => screen.preload,
);

export function SettingsScreen(): ReactElement {
  const t = useMessages(moreMessages);
  usePreload(PRELOADERS);
  return (
    <Screen title={t('settings.title')}>
      <NotificationsOffBanner />
      <Section title={t('settings.display')}>
        <RowGroup>
          <ThemeChoice />
          <LanguageChoice />
          <TextSizeChoice />
        </RowGroup>
      </Section>
      <CompassSourceSection />
      <Section title={t('settings.general')}>
        <RowGroup>
          <RemindersRow />
          <CityRow />
          <WidgetRow />
          <AccountRow />
          <BackupRow />
          <ListRow
            icon="lock-closed-outline"
            label={t('privacy')}
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            icon="information-circle-outline"
            label={t('about')}
            onPress={() => router.navigate('/about')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
