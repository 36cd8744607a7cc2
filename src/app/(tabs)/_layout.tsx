import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { DatesScreen } from '@/components/dates/DatesScreen';
import { FortuneScreen } from '@/components/fortune/screens';
import { CompassScreen } from '@/components/lazyScreens';
import { guardScreen } from '@/components/shell/ScreenGuard';
import { TabDock } from '@/components/ui';
import { usePreload } from '@/hooks/usePreload';

const PRELOADERS = [DatesScreen.preload, FortuneScreen.preload, CompassScreen.preload];

export default function TabsLayout(): ReactElement {
  usePreload(PRELOADERS);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabDock {...props} />}
    />
  );
}
