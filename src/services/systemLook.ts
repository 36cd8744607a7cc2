import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { PALETTES, type ThemeName } from '@/constants/tokens';
import type { Language } from '@/lib/language';

export interface Look {
  theme: ThemeName;
  followsSystemTheme: boolean;
  language: Language;
}

const COLOR_SCHEME_BY_THEME = { night: 'dark', paper: 'light' } as const;

/** Matches what lies outside the app's own views to them. */
export function applySystemLook({ theme, followsSystemTheme }: Look): void {
  // Android's date and time dialogs take their colours from this.
  Appearance.setColorScheme(followsSystemTheme ? 'unspecified' : COLOR_SCHEME_BY_THEME[theme]);
  void setBackgroundColorAsync(PALETTES[theme].canvas);
}
