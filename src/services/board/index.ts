import { BoardError } from '@/lib/board';

import type { BoardClient } from './firebase';
import type { BoardProject } from './project';

export type { BoardClient } from './firebase';
export type { Page } from './firebase/pages';
export type { PostList } from './firebase/posts';

/** A write waits longer, as it may have to wake a function. */
const PATIENCE_MS = { read: 8_000, write: 30_000 };

let client: BoardClient | undefined;

async function perform<Result>(
  project: BoardProject,
  request: (client: BoardClient) => Promise<Result>,
): Promise<Result> {
  // The only import of Firebase: a second one would move it into the start-up script.
  const { connect, explain } = await import('./firebase').catch(() => {
    throw new BoardError('unreachable');
  });
  client ??= connect(project);
  return request(client).catch((error: unknown) => {
    throw explain(error);
  });
}

/** Makes one request of the board's server. It fails with a BoardError, and never hangs. */
export function askBoard<Result>(
  project: BoardProject,
  kind: keyof typeof PATIENCE_MS,
  request: (client: BoardClient) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BoardError('timedOut')), PATIENCE_MS[kind]);
    perform(project, request)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
