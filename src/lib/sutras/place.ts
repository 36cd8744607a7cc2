import type { Block, Script, Span, Sutra } from './text';
import type { Line } from './typeset';

export interface Chapter {
  start: number;
  title: string;
  /** The first words, which tell apart chapters that have only a number. */
  opening: string;
}

const OPENING_LENGTH = 16;

/** The index of the line or chapter that holds an offset. */
export function indexAtOffset(parts: readonly Pick<Span, 'start'>[], offset: number): number {
  return Math.max(
    0,
    parts.findLastIndex(({ start }) => start <= offset),
  );
}

/** The index of the first line whose characters are whole on a page scrolled to `y`. */
function firstWholeLine(lines: readonly Line[], y: number): number {
  const index = Math.max(
    0,
    lines.findLastIndex(({ top }) => top <= y),
  );
  const { top, leading, size } = lines[index];
  const isCut = y - top > (leading - size) / 2;
  return Math.min(lines.length - 1, isCut ? index + 1 : index);
}

/**
 * The offset to save for a page scrolled to `y`. A saved offset on the first line stays as it is,
 * so that it does not creep backwards each time the text is set at another size.
 */
export function placeAt(lines: readonly Line[], y: number, saved: number): number {
  const index = firstWholeLine(lines, y);
  if (index === lines.length - 1) return lines[index].end;
  return index === indexAtOffset(lines, saved) ? saved : lines[index].start;
}

/** 0 only at the very start, and 100 only at the very end. */
export function percentRead(offset: number, length: number): number {
  if (offset <= 0) return 0;
  return offset >= length ? 100 : Math.max(1, Math.floor((100 * offset) / length));
}

export function chaptersOf({ body, blocks }: Sutra, script: Script): Chapter[] {
  const textOf = ({ start, end }: Block): string => body[script].slice(start, end);
  return blocks.flatMap((block, i) => {
    if (block.kind !== 'heading') return [];
    const opening = Array.from(textOf(blocks[i + 1])).slice(0, OPENING_LENGTH);
    return { start: block.start, title: textOf(block), opening: `${opening.join('')}…` };
  });
}
