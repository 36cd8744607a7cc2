import type { Messages, Translate } from '@/locales/messages';
import { useLanguage } from '@/providers/LanguageProvider';

export function useMessages<Tree>(messages: Messages<Tree>): Translate<Tree> {
  return messages(useLanguage());
}
