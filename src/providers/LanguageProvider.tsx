import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Language } from '@/lib/language';
import { useDeviceLanguage } from '@/services/deviceLanguage';
import { settingsStore } from '@/stores/settings';

const LanguageContext = createContext<Language>('zh-Hant');

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const chosen = useStore(settingsStore, ({ value }) => value.language);
  const device = useDeviceLanguage();
  return (
    <LanguageContext value={chosen === 'system' ? device : chosen}>{children}</LanguageContext>
  );
}

export function useLanguage(): Language {
  return use(LanguageContext);
}
