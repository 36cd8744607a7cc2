import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { SavedState, SavedStore } from '@/stores/savedStore';

/** Loads a saved store and follows it. `value` is the initial one while `status` is loading. */
export function useSaved<Value extends object>(store: SavedStore<Value>): SavedState<Value> {
  useEffect(() => void store.load(), [store]);
  return useStore(store);
}
