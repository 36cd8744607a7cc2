import { useStore } from 'zustand';
import { remaining } from '@/lib/player';
import { playerMessages } from '@/locales/player';
import { playbackStore } from '@/stores/player/playback';
import { useMessages } from '../useMessages';

/** The words under a track's title: what the player is doing, and when it will stop. */
export function useStatusLine(): string {
  const t = useMessages(playerMessages);
  return useStore(playbackStore, ({ status, limit, reached, busy }) => {
    if (busy) return t('status.busy');
    if (reached) return t(`limit.${reached.unit}.reached`, { count: reached.amount });
    if (!limit) return t(`status.${status}`);
    const progress =
      limit.unit === 'plays'
        ? t('limit.plays.progress', { current: limit.used + 1, total: limit.amount })
        : t('limit.minutes.progress', { minutes: remaining(limit) });
    return status === 'playing' ? progress : `${t(`status.${status}`)} · ${progress}`;
  });
}
