import { BoardError } from '@/lib/board';

import type { BoardClient } from './firebase';
import type { BoardProject } from './project';

export type { BoardClient } from './firebase';
export type { Page } from './firebase/pages';
export type { PostList } from './firebase/posts';

/** A write waits longer, as it may have to wake a function. */
const PATIENCE_MS = { read: 8_000, write: 30_000 };

let client: BoardClient | undefined;

/** Makes one request of the board's server, and fails only with a BoardError. */
export async function askBoard<Result>(
  project: BoardProject,
  kind: keyof typeof PATIENCE_MS,
  request: (client: BoardClient) => Promise<Result>,
): Promise<Result> {
  // The only import of Firebase: a second one would move it into the start-up script.
  const { connect, explain } = await import('./firebase').catch(() => {
    throw new BoardError('unreachable');
  });
  return new Promise<Result>((resolve, reject) => {
    client ??= connect(project);
    const timer = setTimeout(() => reject(new BoardError('timedOut')), PATIENCE_MS[kind]);
    request(client)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  }).catch((error: unknown) => {
    throw explain(error);
  });
}
