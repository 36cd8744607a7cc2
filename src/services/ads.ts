import type { ComponentType } from 'react';

export interface AdSlot {
  /** Draws one banner of that size, or nothing when it has no ad: the layout then closes up. */
  Banner: ComponentType<{ width: number; height: number }>;
}
