import { setBackgroundColorAsync } from 'expo-system-ui';
import { PALETTES, type ThemeName } from '@/constants/tokens';
import type { Language } from '@/lib/language';

export interface Look {
  theme: ThemeName;
  language: Language;
}

/** Matches what lies outside the app's own views to them. */
export function applySystemLook({ theme }: Look): void {
  void setBackgroundColorAsync(PALETTES[theme].canvas);
}
