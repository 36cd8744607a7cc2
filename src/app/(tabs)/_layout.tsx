import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { guardScreen } from '@/components/shell/ScreenGuard';
import { TabDock } from '@/components/ui';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabDock {...props} />}
    />
  );
}
