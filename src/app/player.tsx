import type { ReactElement } from 'react';
import { lazyScreen } from '@/components/ui';

const PlayerScreen = lazyScreen(() =>
  import('@/components/player/loaded').then((parts) => parts.PlayerScreen),
);

export default function PlayerRoute(): ReactElement {
  return <PlayerScreen />;
}
