import { router } from 'expo-router';
import type { IsoDate } from '@/lib/calendar';

export function openDay(date: IsoDate): void {
  router.navigate(`/day/${date}`);
}
