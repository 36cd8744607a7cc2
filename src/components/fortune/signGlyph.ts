import type { Sign } from '@/lib/calendar';
import type { Wording } from '@/locales/wording';

/** The sign as one character, which English shows as a picture. */
export function signGlyph(sign: Sign, w: Wording): string {
  return w.language === 'en' ? sign : w.names.sign[sign];
}
