import {
  type DocumentSnapshot,
  getDocs,
  limit,
  query,
  type Query,
  startAfter,
  Timestamp,
} from 'firebase/firestore/lite';
import type * as z from 'zod/mini';

import { PAGE_SIZE } from '@/lib/board';

export interface Page<Item> {
  items: Item[];
  /** Absent on the last page. */
  next?: () => Promise<Page<Item>>;
}

/** Undefined for a malformed document. */
export function parseDocument<Item>(
  schema: z.ZodMiniType<Item>,
  snapshot: DocumentSnapshot,
): Item | undefined {
  const { createdAt, ...fields } = snapshot.data() ?? {};
  if (!(createdAt instanceof Timestamp)) return undefined;
  return schema.safeParse({ ...fields, id: snapshot.id, createdAt: createdAt.toMillis() }).data;
}

export async function readPage<Item>(
  schema: z.ZodMiniType<Item>,
  ordered: Query,
  after?: DocumentSnapshot,
): Promise<Page<Item>> {
  const rest = after ? query(ordered, startAfter(after)) : ordered;
  const { docs } = await getDocs(query(rest, limit(PAGE_SIZE)));
  const items = docs.flatMap((snapshot) => parseDocument(schema, snapshot) ?? []);
  if (docs.length < PAGE_SIZE) return { items };

  const next = (): Promise<Page<Item>> => readPage(schema, ordered, docs[PAGE_SIZE - 1]);
  return items.length > 0 ? { items, next } : next();
}
