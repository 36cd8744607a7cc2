import { SUMMER_TIME } from '@/data/fortune/summerTime';
import type { IsoDate } from '../calendar';

/** Where clocks ran an hour ahead on a date. The two regions never did so at once. */
export function summerTimeRegion(date: IsoDate): keyof typeof SUMMER_TIME | undefined {
  return (['mainland', 'taiwan'] as const).find((region) =>
    SUMMER_TIME[region].some(([first, last]) => date >= first && date <= last),
  );
}
