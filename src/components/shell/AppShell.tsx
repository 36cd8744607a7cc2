import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { openDay } from '@/components/calendar/dayLink';
import { NowPlayingFrame } from '@/components/player/NowPlayingFrame';
import { MOTION } from '@/constants/tokens';
import { useOfflineCache } from '@/hooks/useOfflineCache';
import { useReminderUpkeep } from '@/hooks/useReminderUpkeep';
import { useLook } from '@/providers/LookProvider';
import { Notices } from './Notices';
import { guardScreen } from './ScreenGuard';

const OPTIONS = { headerShown: false, animation: 'fade', animationDuration: MOTION.fade } as const;

/** The stack of screens, and all that stays alive across them. */
export function AppShell(): ReactElement {
  const { canvas } = useLook().colours;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }),
    [canvas],
  );
  useReminderUpkeep(openDay);
  useOfflineCache();

  return (
    <ThemeProvider value={theme}>
      <NowPlayingFrame>
        <Stack screenOptions={OPTIONS} screenLayout={guardScreen} />
      </NowPlayingFrame>
      <Notices />
    </ThemeProvider>
  );
}
