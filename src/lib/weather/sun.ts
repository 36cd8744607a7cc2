import { getTimes } from 'suncalc';
import type { City } from '@/data/cities';
import type { IsoDate } from '../calendar';

/** 'HH:mm' in the city's own zone, wherever the phone is. */
export interface SunTimes {
  sunrise: string;
  sunset: string;
}

const HOUR_MS = 3_600_000;
const HALF_MINUTE_MS = 30_000;

/** Null where the sun does not rise or set that day. */
export function sunTimes(
  { lat, lon, tz }: Pick<City, 'lat' | 'lon' | 'tz'>,
  date: IsoDate,
): SunTimes | null {
  const offset = tz * HOUR_MS;
  const noon = new Date(Date.parse(`${date}T12:00:00Z`) - offset);
  const { sunrise, sunset } = getTimes(noon, lat, lon);
  const nearestMinute = (instant: Date): string =>
    new Date(instant.getTime() + offset + HALF_MINUTE_MS).toISOString().slice(11, 16);
  return sunrise && sunset && { sunrise: nearestMinute(sunrise), sunset: nearestMinute(sunset) };
}
