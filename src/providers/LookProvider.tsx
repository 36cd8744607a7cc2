import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';
import { PALETTES, TEXT_SCALES, type Palette, type ThemeName } from '@/constants/tokens';
import { applySystemLook } from '@/services/systemLook';
import { settingsStore } from '@/stores/settings';
import { useLanguage } from './LanguageProvider';

interface Look {
  theme: ThemeName;
  colours: Palette;
  /** The size chosen in the app. The system applies its own on top. */
  textScale: number;
}

const VARIABLES = { night: vars(PALETTES.night), paper: vars(PALETTES.paper) };
const LookContext = createContext<Look>({ theme: 'night', colours: PALETTES.night, textScale: 1 });

export function LookProvider({ children }: PropsWithChildren): ReactElement {
  const { theme: chosen, textSize } = useStore(settingsStore, ({ value }) => value);
  const systemTheme = useColorScheme() === 'dark' ? 'night' : 'paper';
  const theme = chosen === 'system' ? systemTheme : chosen;
  const language = useLanguage();
  const look = useMemo(
    (): Look => ({ theme, colours: PALETTES[theme], textScale: TEXT_SCALES[textSize] }),
    [theme, textSize],
  );

  useLayoutEffect(
    () => applySystemLook({ theme, followsSystemTheme: chosen === 'system', language }),
    [theme, chosen, language],
  );

  return (
    <LookContext value={look}>
      <StatusBar style={theme === 'night' ? 'light' : 'dark'} />
      <View className="flex-1 bg-canvas" style={VARIABLES[theme]}>
        {children}
      </View>
    </LookContext>
  );
}

export function useLook(): Look {
  return use(LookContext);
}
