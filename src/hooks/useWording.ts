import { WORDING, type Wording } from '@/locales/wording';
import { useLanguage } from '@/providers/LanguageProvider';

export function useWording(): Wording {
  return WORDING[useLanguage()];
}
