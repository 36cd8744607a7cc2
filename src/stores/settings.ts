import * as z from 'zod/mini';
import { LANGUAGES, type Language } from '@/lib/language';
import { deviceLanguage } from '@/services/deviceLanguage';
import { createSavedStore } from './savedStore';

const schema = z.object({
  theme: z.enum(['system', 'night', 'paper']),
  language: z.enum(['system', ...LANGUAGES]),
  textSize: z.enum(['standard', 'large', 'largest']),
  welcomed: z.boolean(),
});

export type Settings = z.infer<typeof schema>;

export const settingsStore = createSavedStore<Settings>('settings', {
  version: 1,
  schema,
  initial: { theme: 'system', language: 'system', textSize: 'standard', welcomed: false },
});

export function changeSettings(changes: Partial<Settings>): void {
  void settingsStore.update((settings) => ({ ...settings, ...changes }));
}

/** The app's language, for code that runs with no screen. */
export async function loadLanguage(): Promise<Language> {
  const { language } = (await settingsStore.load()).value;
  return language === 'system' ? deviceLanguage() : language;
}
