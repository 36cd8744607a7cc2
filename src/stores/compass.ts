import * as z from 'zod/mini';
import { createSavedStore } from './savedStore';

export const COMPASS_SOURCES = ['orientation', 'accelMag'] as const;
export type CompassSource = (typeof COMPASS_SOURCES)[number];

export const compassStore = createSavedStore<{ source: CompassSource }>('compass', {
  version: 1,
  schema: z.object({ source: z.enum(COMPASS_SOURCES) }),
  initial: { source: 'orientation' },
});

export function chooseCompassSource(source: CompassSource): void {
  void compassStore.update(() => ({ source }));
}
