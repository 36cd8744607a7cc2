import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

interface LazyState<Value> {
  /** Absent while loading, and after a failure. */
  value?: Value;
  failed: boolean;
  load: () => void;
}

export type Lazy<Value> = StoreApi<LazyState<Value>>;

/**
 * Code or content behind an `import()`, declared once at module level. Unlike Suspense, it shows
 * the moment it arrives, and a failed download can be tried again.
 */
export function lazy<Value>(fetchValue: () => Promise<Value>): Lazy<Value> {
  let started = false;
  return createStore((set) => ({
    failed: false,
    load: () => {
      if (started) return;
      started = true;
      set({ failed: false });
      fetchValue().then(
        (value) => set({ value }),
        () => {
          started = false;
          set({ failed: true });
        },
      );
    },
  }));
}

export function useLazy<Value>(source: Lazy<Value>): LazyState<Value> {
  useEffect(() => source.getState().load(), [source]);
  return useStore(source);
}
