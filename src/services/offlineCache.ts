/** Stores the web build's files in the browser, so that the app opens without a connection. */
export interface OfflineCache {
  /** Calls `onUpdateReady` when a newer build has been downloaded and is waiting to activate. */
  register(onUpdateReady: () => void): Promise<void>;
  /** Activates the waiting build and reloads every open tab. */
  applyUpdate(): void;
}

/** A native build contains its own files and is updated by the app store. */
export const offlineCache: OfflineCache | undefined = undefined;
