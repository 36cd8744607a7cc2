import type { IsoDate } from '@/lib/calendar';
import { sunTimes, type City, type SunTimes } from '@/lib/weather';

export interface WeatherSource {
  sunTimes(city: City, date: IsoDate): SunTimes | null;
  /** Degrees Celsius now, or null when the source has no reading. */
  temperature(city: City): Promise<number | null>;
}

/** Sinan has no weather vendor: the sun can be computed, and a temperature cannot. */
export const computedWeather: WeatherSource = {
  sunTimes,
  temperature: () => Promise.resolve(null),
};
