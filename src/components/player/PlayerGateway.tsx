import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { GatewayRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { playerLinkMessages } from '@/locales/playerLink';
import { playbackStore } from '@/stores/player/playback';
import { playerStore } from '@/stores/player/preferences';
import { PICKS_FILES } from './place';

export function PlayerGateway(): ReactElement {
  const t = useMessages(playerLinkMessages);
  const count = useSaved(playerStore).value.trackCount;
  const current = useStore(playbackStore, ({ status, title }) =>
    status === 'stopped' ? null : t(status, { title }),
  );
  const atRest = count > 0 && !PICKS_FILES ? t('inFolder', { count }) : t('invitation');
  return (
    <GatewayRow
      href="/player"
      gradient="player"
      glyph={t('glyph')}
      title={t('title')}
      line={current ?? atRest}
      lineFace={current ? 'system' : undefined}
    />
  );
}
