import { getLocales, useLocales, type Locale } from 'expo-localization';
import { languageFor, type Language } from '@/lib/language';

function spokenOf(locales: readonly Locale[]): Language {
  return languageFor(locales.map((locale) => locale.languageTag));
}

export function deviceLanguage(): Language {
  return spokenOf(getLocales());
}

export function useDeviceLanguage(): Language {
  return spokenOf(useLocales());
}
