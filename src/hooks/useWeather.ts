import { useEffect } from 'react';
import type { IsoDate } from '@/lib/calendar';
import { cityById, type City, type SunTimes } from '@/lib/weather';
import { useServices } from '@/providers/ServicesProvider';
import { clockStore } from '@/stores/clock';
import { keepTemperature, weatherStore } from '@/stores/weather';
import { useThisHour, useToday } from './useNow';
import { useOnline } from './useOnline';
import { useSaved } from './useSaved';

interface Weather {
  city?: City;
  sun?: SunTimes | null;
  /** `takenAt` ('HH:mm') is set when the reading is not a current one. */
  temperature?: { celsius: number; takenAt?: string };
}

function useKeptReading(): Pick<Weather, 'city' | 'temperature'> & { online: boolean } {
  const { cityId, reading } = useSaved(weatherStore).value;
  const today = useToday();
  const hour = useThisHour();
  const online = useOnline();
  const city = cityById(cityId);
  if (reading?.cityId !== cityId || !reading.fetchedAt.startsWith(today)) return { city, online };
  const current = online && reading.fetchedAt.startsWith(hour.slice(0, -2));
  const takenAt = current ? undefined : reading.fetchedAt.slice(-5);
  return { city, online, temperature: { celsius: reading.tempC, takenAt } };
}

/** Sun times for any date; a temperature only for today, and only if one was taken today. */
export function useWeather(date: IsoDate): Weather {
  const { weather } = useServices();
  const { city, temperature } = useKeptReading();
  const isToday = useToday() === date;
  return {
    city,
    sun: city && weather.sunTimes(city, date),
    temperature: isToday ? temperature : undefined,
  };
}

/** Asks the source once an hour while online. With no answer, what is kept stays. */
export function useTemperatureRefresh(): void {
  const { weather } = useServices();
  const { city, online, temperature } = useKeptReading();
  const hour = useThisHour();
  const due = online && (!temperature || temperature.takenAt !== undefined);

  useEffect(() => {
    if (!city || !due) return undefined;
    let wanted = true;
    weather.temperature(city).then(
      (tempC) => {
        if (!wanted || tempC === null || !Number.isFinite(tempC)) return;
        keepTemperature({ cityId: city.id, tempC, fetchedAt: clockStore.getState().now });
      },
      () => undefined,
    );
    return () => {
      wanted = false;
    };
  }, [weather, city, due, hour]);
}
