import { initializeApp } from 'firebase/app';
import { type Auth, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  type Firestore,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import {
  connectFunctionsEmulator,
  type Functions,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';

import { BoardError, type CallName, FUNCTIONS_REGION, type RequestOf } from '@/lib/board';

import type { BoardProject } from '../project';
import { persistence } from './persistence';

// Its log quotes each failed request, with the member's text in it.
setLogLevel('silent');

export class Connection {
  readonly auth: Auth;
  /** Firestore Lite has no cache and queues no writes: a read is the server's answer, or fails. */
  readonly db: Firestore;
  private readonly functions: Functions;

  constructor({ options, emulators }: BoardProject, appName?: string) {
    const app = initializeApp(options, appName);
    this.auth = initializeAuth(app, { persistence });
    this.db = getFirestore(app);
    this.functions = getFunctions(app, FUNCTIONS_REGION);

    if (!emulators) return;
    const { host, ports } = emulators;
    connectAuthEmulator(this.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(this.db, host, ports.firestore);
    connectFunctionsEmulator(this.functions, host, ports.functions);
  }

  async uid(): Promise<string> {
    await this.auth.authStateReady();
    if (!this.auth.currentUser) throw new BoardError('signedOut');
    return this.auth.currentUser.uid;
  }

  async call<Name extends CallName>(name: Name, request: RequestOf<Name>): Promise<unknown> {
    return (await httpsCallable(this.functions, name)(request)).data;
  }
}
