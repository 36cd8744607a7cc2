import * as z from 'zod/mini';
import { createSavedStore } from './savedStore';

const reading = z.object({
  cityId: z.string(),
  tempC: z.number(),
  fetchedAt: z.iso.datetime({ local: true, precision: -1 }),
});
const schema = z.object({ cityId: z.nullable(z.string()), reading: z.nullable(reading) });

export type TemperatureReading = z.infer<typeof reading>;

export const weatherStore = createSavedStore<z.infer<typeof schema>>('weather', {
  version: 1,
  schema,
  initial: { cityId: null, reading: null },
});

export function chooseCity(cityId: string | null): void {
  void weatherStore.update((weather) => ({ ...weather, cityId }));
}

export function keepTemperature(latest: TemperatureReading): void {
  void weatherStore.update((weather) => ({ ...weather, reading: latest }));
}
