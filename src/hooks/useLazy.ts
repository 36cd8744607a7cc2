import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** Resolves to false if loading failed. It never rejects. */
export type Loader = () => Promise<boolean>;

interface LazyState<Value> {
  /** Absent while loading, and after a failure. */
  value?: Value;
  failed: boolean;
  load: Loader;
}

export type Lazy<Value> = StoreApi<LazyState<Value>>;

/**
 * Code or content behind an `import()`, declared once at module level. Unlike Suspense, it shows
 * the moment it arrives, and a failed download can be tried again.
 */
export function lazy<Value>(fetchValue: () => Promise<Value>): Lazy<Value> {
  let request: Promise<boolean> | undefined;
  return createStore((set) => ({
    failed: false,
    load: () => {
      if (request) return request;
      set({ failed: false });
      request = fetchValue().then(
        (value) => {
          set({ value });
          return true;
        },
        () => {
          request = undefined;
          set({ failed: true });
          return false;
        },
      );
      return request;
    },
  }));
}

export function useLazy<Value>(source: Lazy<Value>): LazyState<Value> {
  useEffect(() => void source.getState().load(), [source]);
  return useStore(source);
}
