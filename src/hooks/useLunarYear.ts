import { dayNumber, lunarMonthOf } from '@/lib/calendar';
import { useToday } from './useNow';

/** Today's lunar year. A clock outside the tables gets the nearest year in them. */
export function useLunarYear(): number {
  return lunarMonthOf(dayNumber(useToday())).year;
}
