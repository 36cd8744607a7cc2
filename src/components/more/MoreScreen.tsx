import type { ReactElement } from 'react';
import { AccountChip } from '@/components/account/AccountLinks';
import { BoardGateway } from '@/components/board/BoardGateway';
import { DeitiesGateway } from '@/components/deities/DeitiesGateway';
import {
  PlayerScreen,
  ReaderScreen,
  RemindersScreen,
  SutraListScreen,
} from '@/components/lazyScreens';
import { PlayerGateway } from '@/components/player/PlayerGateway';
import { RemindersGateway } from '@/components/reminders/ReminderLinks';
import { SutrasGateway } from '@/components/sutras/SutrasGateway';
import { GatewayRow, Screen, Section } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { usePreload } from '@/hooks/usePreload';
import { commonMessages } from '@/locales/common';
import { moreMessages } from '@/locales/more';

const PRELOADERS = [SutraListScreen, ReaderScreen, RemindersScreen, PlayerScreen].map(
  (screen) => screen.preload,
);

export function MoreScreen(): ReactElement {
  const t = useMessages(moreMessages);
  const common = useMessages(commonMessages);
  usePreload(PRELOADERS);
  return (
    <Screen tab title={common('tabs.more')} actions={<AccountChip />}>
      <Section title={t('practice')}>
        <SutrasGateway />
        <PlayerGateway />
        <DeitiesGateway />
        <RemindersGateway />
      </Section>
      <Section title={t('community')}>
        <BoardGateway />
        <GatewayRow
          href="/settings"
          gradient="settings"
          glyph={t('settings.glyph')}
          title={t('settings.title')}
          line={t('settings.line')}
        />
      </Section>
    </Screen>
  );
}
