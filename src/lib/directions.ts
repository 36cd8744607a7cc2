/** Clockwise from north, 45° apart. */
export const DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export function bearingOf(direction: Direction): number {
  return DIRECTIONS.indexOf(direction) * 45;
}

/** The Later Heaven arrangement, in the order of `DIRECTIONS`. */
export const TRIGRAMS = ['坎', '艮', '震', '巽', '離', '坤', '兌', '乾'] as const;
export type Trigram = (typeof TRIGRAMS)[number];

/** Bottom line first; 1 is a whole line and 0 a broken one. */
export const TRIGRAM_LINES: Record<Trigram, readonly [0 | 1, 0 | 1, 0 | 1]> = {
  坎: [0, 1, 0],
  艮: [0, 0, 1],
  震: [1, 0, 0],
  巽: [0, 1, 1],
  離: [1, 0, 1],
  坤: [0, 0, 0],
  兌: [1, 1, 0],
  乾: [1, 1, 1],
};
