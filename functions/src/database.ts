import { setTimeout as pause } from 'node:timers/promises';

import {
  type CollectionReference,
  type DocumentData,
  type DocumentSnapshot,
  getFirestore,
  GrpcStatus,
  type Query,
  Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const ATTEMPTS = 12;
const LOST_RACE = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

type CollectionName =
  | 'posts'
  | 'reports'
  | 'users'
  | 'rateLimits'
  | 'commentLimits'
  | 'codes'
  | 'mailCounts'
  | 'closedAccounts';

export function collection(name: CollectionName): CollectionReference {
  return getFirestore().collection(name);
}

function hasCode(error: unknown, ...codes: unknown[]): boolean {
  return codes.includes((error as { code?: unknown }).code);
}

/** For the `discardAt` field, which a time-to-live policy watches. */
export function inADay(): Timestamp {
  return Timestamp.fromMillis(Date.now() + DAY_MS);
}

/**
 * Runs `decide`, commits its batch, and starts again if a guarded document changed meanwhile.
 * A transaction would lock what it reads, and a burst of calls then waits for locks to time out.
 */
export async function commitGuarded<Result>(
  decide: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const batch = getFirestore().batch();
    const result = await decide(batch);
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (attempt === ATTEMPTS || !hasCode(error, ...LOST_RACE)) throw error;
      await pause(Math.random() * 25 * attempt);
    }
  }
}

/** Writes `fields` only if the document is still as it was read. */
export function writeGuarded(
  batch: WriteBatch,
  read: DocumentSnapshot,
  fields: DocumentData,
): void {
  if (read.exists) batch.update(read.ref, fields, { lastUpdateTime: read.updateTime });
  else batch.create(read.ref, fields);
}

export async function deleteAll(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  const writer = getFirestore().bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
