import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform, TextInput } from 'react-native';
import { onPlainReturn } from '@/services/player/plainReturn';
import { isSheetOpen } from '@/stores/openSheets';
import { playbackStore } from '@/stores/player/playback';

/** The reader, and the pages that hold a draft or a form. */
const NOT_TO_LEAVE = /^(sutras|board|profile|\(account\))\/./;

/**
 * A tap on iOS's Now Playing only brings the app forward, so any return to it during a chant opens
 * Player. Android's notification carries a link instead.
 */
export function useOpenOnReturn(): void {
  const pathname = usePathname();
  const route = useSegments().join('/');
  const currentPage = useEffectEvent(() => pathname);
  const openPlayer = useEffectEvent(() => {
    const occupied =
      NOT_TO_LEAVE.test(route) || isSheetOpen() || TextInput.State.currentlyFocusedInput();
    if (playbackStore.getState().status === 'playing' && !occupied) router.navigate('/player');
  });

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    return onPlainReturn(
      () => currentPage(),
      () => openPlayer(),
    );
  }, []);
}
