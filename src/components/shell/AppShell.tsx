import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { MOTION } from '@/constants/tokens';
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
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={OPTIONS} screenLayout={guardScreen} />
      <Notices />
    </ThemeProvider>
  );
}
