import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { SIZES, TYPE, type ColourName } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { commonMessages } from '@/locales/common';
import { useLanguage } from '@/providers/LanguageProvider';
import { useLook } from '@/providers/LookProvider';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const TABS = [
  { name: 'index', icon: 'sunny' },
  { name: 'dates', icon: 'calendar' },
  { name: 'compass', icon: 'compass' },
  { name: 'fortune', icon: null },
  { name: 'more', icon: 'grid' },
] as const;

/** Routes that keep the dock, under another's tab. */
const TAB_OF: Record<string, string> = { search: 'dates', convert: 'dates' };

const GAP = 8;
/** The width that five labels need at the standard size. */
const LABELS_WIDTH = { en: 272, chinese: 200 };

/** How much of a tab's root the dock covers. */
export function useDockSpace(): number {
  return SIZES.dock + Math.max(useSafeAreaInsets().bottom, GAP);
}

function YinYang({ tone }: { tone: ColourName }): ReactElement {
  const colour = useLook().colours[tone];
  return (
    <Svg aria-hidden width={22} height={22} viewBox="-11 -11 22 22">
      <Circle r={9} fill="none" stroke={colour} strokeWidth={1.4} />
      <Path
        d="M0-9a9 9 0 0 1 0 18a4.5 4.5 0 0 1 0-9a4.5 4.5 0 0 0 0-9zM0 3a1.5 1.5 0 1 0 0 3a1.5 1.5 0 1 0 0-3z"
        fill={colour}
        fillRule="evenodd"
      />
      <Circle cy={-4.5} r={1.5} fill={colour} />
    </Svg>
  );
}

/** Fades out the content that scrolls under the dock. */
function DockScrim(): ReactElement {
  const { canvas } = useLook().colours;
  return (
    <LinearGradient
      colors={[`${canvas}00`, canvas]}
      locations={[0, 0.6]}
      style={{ position: 'absolute', bottom: 0, width: '100%', height: useDockSpace() }}
    />
  );
}

export function TabDock({ state, navigation }: BottomTabBarProps): ReactElement {
  const t = useMessages(commonMessages);
  const { scale, contentWidth } = useLayout();
  const route = state.routes[state.index].name;
  const needed = LABELS_WIDTH[useLanguage() === 'en' ? 'en' : 'chinese'];
  // Labels grow with the text size for as long as all five still fit on one line.
  const labelScale = Math.max(1, Math.min(scale, contentWidth / needed, 1.5));
  const label = {
    fontSize: TYPE.caption.size * labelScale,
    lineHeight: TYPE.caption.line * labelScale,
  };

  return (
    <>
      <DockScrim />
      <View
        role="tablist"
        className="absolute h-dock flex-row self-center rounded-full border border-line bg-raised p-1"
        style={{ width: contentWidth, bottom: useDockSpace() - SIZES.dock }}
      >
        {TABS.filter(({ name }) => state.routeNames.includes(name)).map(({ name, icon }) => {
          const on = (TAB_OF[route] ?? route) === name;
          const tone = on ? 'accent' : 'faint';
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={on}
              onPress={() => navigation.navigate(name)}
              className={`min-w-touch grow items-center justify-center rounded-full ${on ? 'bg-tint' : 'bg-transparent'}`}
            >
              {icon ? (
                <Icon name={on ? icon : `${icon}-outline`} tone={tone} />
              ) : (
                <YinYang tone={tone} />
              )}
              <Text tone={tone} bold={on} allowFontScaling={false} style={label}>
                {t(`tabs.${name}`)}
              </Text>
            </Tap>
          );
        })}
      </View>
    </>
  );
}
