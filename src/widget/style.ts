import { GRADIENTS, PALETTES, type Palette, type ThemeName } from '@/constants/tokens';
import type { Language } from '@/lib/language';
import type { Settings } from '@/stores/settings';

/** In points, at the reference dimensions. */
const CHINESE_METRICS = {
  fontSize: { hero: 32, title: 26, heading: 20, activity: 17, caption: 14, seal: 15 },
  sealWidth: 25,
  panelWidth: 112,
  panelDialSize: 96,
};
const ENGLISH_METRICS: typeof CHINESE_METRICS = {
  fontSize: { hero: 32, title: 21, heading: 15, activity: 14, caption: 13, seal: 12 },
  sealWidth: 44,
  panelWidth: 86,
  panelDialSize: 72,
};

export type WidgetColorName = 'raised' | 'line' | 'text' | 'soft' | 'accent' | 'seal' | 'onSeal';
export type WidgetTextVariant = keyof typeof CHINESE_METRICS.fontSize;

export interface WidgetStyle {
  colors: Pick<Palette, WidgetColorName>;
  /** Top and bottom colours of the panel behind the medium widget's dial. */
  panelGradient: [string, string];
  fontSize: Record<WidgetTextVariant, number>;
  sealWidth: number;
  panelWidth: number;
  panelDialSize: number;
}

export type ColorSchemeStyles = Record<'light' | 'dark', WidgetStyle>;

export function getWidgetStyle(theme: ThemeName, language: Language): WidgetStyle {
  const { raised, line, text, soft, accent, seal, onSeal } = PALETTES[theme];
  return {
    colors: { raised, line, text, soft, accent, seal, onSeal },
    panelGradient: [...GRADIENTS.bronze],
    ...(language === 'en' ? ENGLISH_METRICS : CHINESE_METRICS),
  };
}

/** The system selects one of the two, so a widget follows dark mode while the app is closed. */
export function getColorSchemeStyles(
  theme: Settings['theme'],
  language: Language,
): ColorSchemeStyles {
  return {
    light: getWidgetStyle(theme === 'system' ? 'paper' : theme, language),
    dark: getWidgetStyle(theme === 'system' ? 'night' : theme, language),
  };
}
