import * as z from 'zod/mini';
import { SUTRA_IDS, type SutraId } from '@/data/sutras';
import { createSavedStore } from './savedStore';

const whole = z.int().check(z.nonnegative());
const markSchema = z.object({ sutraId: z.enum(SUTRA_IDS), offset: whole, recitations: whole });

const schema = z.object({
  /** The text read last comes first. */
  marks: z.array(markSchema),
  /** Each is null until chosen, and follows the app's text size or language. */
  size: z.nullable(whole),
  script: z.nullable(z.enum(['Hant', 'Hans'])),
  showPinyin: z.nullable(z.boolean()),
});

export type ReadingMark = z.infer<typeof markSchema>;
type Reading = z.infer<typeof schema>;

export const readingStore = createSavedStore<Reading>('reading', {
  version: 1,
  schema,
  initial: { marks: [], size: null, script: null, showPinyin: null },
});

export function markOf(sutraId: SutraId, { marks } = readingStore.getState().value): ReadingMark {
  return marks.find((mark) => mark.sutraId === sutraId) ?? { sutraId, offset: 0, recitations: 0 };
}

/** Also makes it the text read last. */
function changeMark(id: SutraId, change: (mark: ReadingMark) => ReadingMark): void {
  void readingStore.update((reading) => ({
    ...reading,
    marks: [change(markOf(id, reading)), ...reading.marks.filter(({ sutraId }) => sutraId !== id)],
  }));
}

export function noteOpened(id: SutraId): void {
  changeMark(id, (mark) => mark);
}

export function savePlace(id: SutraId, offset: number): void {
  if (offset !== markOf(id).offset) changeMark(id, (mark) => ({ ...mark, offset }));
}

export function countRecitation(id: SutraId, by: 1 | -1): void {
  changeMark(id, (mark) => ({ ...mark, recitations: Math.max(0, mark.recitations + by) }));
}

export function changeReading(changes: Partial<Omit<Reading, 'marks'>>): void {
  void readingStore.update((reading) => ({ ...reading, ...changes }));
}
