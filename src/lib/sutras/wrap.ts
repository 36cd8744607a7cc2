import type { Span } from './text';

/** Closing marks never open a line, and opening marks never close one. */
export const CLOSING_MARKS = '，。、；：？！」』”’》—';
export const OPENING_MARKS = '「『“‘《';

function isLowSurrogate(text: string, at: number): boolean {
  return (text.charCodeAt(at) & 0xfc00) === 0xdc00;
}

/** How many squares a span takes. */
export function columnsOf(text: string, { start, end }: Span): number {
  let columns = 0;
  for (let at = start; at < end; at++) if (!isLowSurrogate(text, at)) columns++;
  return columns;
}

function mayBreakAt(text: string, at: number): boolean {
  return (
    !isLowSurrogate(text, at) &&
    !CLOSING_MARKS.includes(text[at]) &&
    !OPENING_MARKS.includes(text[at - 1])
  );
}

function lineEnd(text: string, { start, end }: Span, columns: number): number {
  let full = start;
  for (let taken = 0; taken < columns && full < end; taken++) {
    full += isLowSurrogate(text, full + 1) ? 2 : 1;
  }
  if (full === end) return end;
  for (let at = full; at > start; at--) if (mayBreakAt(text, at)) return at;
  return full;
}

/** Cuts a span into lines of at most so many characters. */
export function wrap(text: string, { start, end }: Span, columns: number): Span[] {
  const lines: Span[] = [];
  for (let at = start; at < end;) {
    const next = lineEnd(text, { start: at, end }, Math.max(1, Math.floor(columns)));
    lines.push({ start: at, end: next });
    at = next;
  }
  return lines;
}
