import { useSyncExternalStore } from 'react';
import { languageFor, type Language } from '@/lib/language';

// Reads `navigator` directly, because expo-localization creates Intl formatters, which delay start-up.
export function deviceLanguage(): Language {
  return languageFor(navigator.languages);
}

function subscribeToLanguageChange(listener: () => void): () => void {
  window.addEventListener('languagechange', listener);
  return () => window.removeEventListener('languagechange', listener);
}

export function useDeviceLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguageChange, deviceLanguage);
}
