import type { Language } from '@/lib/language';
import { loadLanguage, settingsStore } from '@/stores/settings';
import { getColorSchemeStyles, type ColorSchemeStyles } from './style';

export interface WidgetAppearance {
  language: Language;
  styles: ColorSchemeStyles;
}

/** Awaits the settings: in a headless task no screen has loaded them. */
export async function loadAppearance(): Promise<WidgetAppearance> {
  const { theme } = (await settingsStore.load()).value;
  const language = await loadLanguage();
  return { language, styles: getColorSchemeStyles(theme, language) };
}
