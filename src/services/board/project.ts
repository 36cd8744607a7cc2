import type { FirebaseOptions } from 'firebase/app';

/** The Firebase project that holds the board. */
export interface BoardProject {
  options: FirebaseOptions;
  /** Where its services answer, when that is not Google's cloud. */
  emulators?: { host: string; ports: Record<'auth' | 'firestore' | 'functions', number> };
}
