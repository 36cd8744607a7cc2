import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DayScreen, MonthScreen } from '@/components/lazyScreens';
import { TabDock } from '@/components/ui';
import { usePreload } from '@/hooks/usePreload';
import { guardScreen } from './ScreenGuard';
import { usePrerenderedTabs } from './usePrerenderedTabs';

/** On the web the navigator only covers an inactive tab, which leaves it focusable by keyboard. */
const INACTIVE_TAB = 'web:[content-visibility:hidden]';

const PRELOADERS = [DayScreen.preload, MonthScreen.preload];

export function TabNavigator(): ReactElement {
  const prerenderedTabs = usePrerenderedTabs();
  usePreload(PRELOADERS);
  return (
    <Tabs
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !prerenderedTabs.includes(route.name),
      })}
      screenLayout={({ route, navigation, children }) => {
        const { routes, index } = navigation.getState();
        const isActive = routes[index].key === route.key;
        return (
          <View className={`flex-1 ${isActive ? '' : INACTIVE_TAB}`}>
            {guardScreen({ children })}
          </View>
        );
      }}
      tabBar={(props) => <TabDock {...props} />}
    />
  );
}
