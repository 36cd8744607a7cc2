import { router } from 'expo-router';
import type { IsoDate } from '@/lib/calendar';

export type DayCompass = 'wealth' | 'joy' | 'clash' | 'fetus';

/** With no date, the compass follows today as Today does. */
export function openCompass(mode: DayCompass, date?: IsoDate): void {
  router.navigate({ pathname: '/compass', params: date ? { mode, date } : { mode } });
}
