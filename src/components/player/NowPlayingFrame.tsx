import { usePathname } from 'expo-router';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useOpenOnReturn } from '@/hooks/player/useOpenOnReturn';
import { lazy, useLazy } from '@/hooks/useLazy';
import { playbackStore } from '@/stores/player/playback';

const bar = lazy(() => import('./loaded').then((parts) => parts.NowPlayingBar));

/** Mounted from the first note, so the bar is at hand by the time Player is left. */
function BarSlot({ shown }: { shown: boolean }): ReactElement | null {
  const { value: Bar } = useLazy(bar);
  return shown && Bar ? <Bar /> : null;
}

/** Lays the small bar out under the screens, never over them. It then keeps the home bar clear. */
export function NowPlayingFrame({ children }: PropsWithChildren): ReactElement {
  const active = useStore(playbackStore, ({ status }) => status !== 'stopped');
  const shown = usePathname() !== '/player' && active;
  const insets = useSafeAreaInsets();
  const above = useMemo(() => (shown ? { ...insets, bottom: 0 } : insets), [shown, insets]);
  useOpenOnReturn();
  return (
    <View className="flex-1">
      <SafeAreaInsetsContext.Provider value={above}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext.Provider>
      {active && <BarSlot shown={shown} />}
    </View>
  );
}
