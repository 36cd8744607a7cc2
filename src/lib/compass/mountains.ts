import { bearingOf, DIRECTIONS, TRIGRAMS, type Direction, type Trigram } from '../directions';
import { InputError } from '../errors';
import { mod } from '../numbers';
import { turnBetween } from './angles';

/** Clockwise, 15° each, with 子 centred on north. */
// prettier-ignore
export const MOUNTAINS = [
  '子', '癸', '丑', '艮', '寅', '甲', '卯', '乙', '辰', '巽', '巳', '丙',
  '午', '丁', '未', '坤', '申', '庚', '酉', '辛', '戌', '乾', '亥', '壬',
] as const;
export type Mountain = (typeof MOUNTAINS)[number];

export const MOUNTAIN_SPAN = 15;
export const SECTOR_SPAN = 45;
/** How far past a sector's edge a lock holds, so that an unsteady hand does not break it. */
const GRIP = 5;

function partAt<Part>(ring: readonly Part[], heading: number): Part {
  if (!Number.isFinite(heading)) throw new InputError('unknown-value');
  const span = 360 / ring.length;
  return ring[Math.floor(mod(heading + span / 2, 360) / span)];
}

export function mountainAt(heading: number): Mountain {
  return partAt(MOUNTAINS, heading);
}

export function sectorAt(heading: number): Direction {
  return partAt(DIRECTIONS, heading);
}

export function trigramIn(direction: Direction): Trigram {
  return TRIGRAMS[DIRECTIONS.indexOf(direction)];
}

export function bearingOfMountain(mountain: Mountain): number {
  return MOUNTAINS.indexOf(mountain) * MOUNTAIN_SPAN;
}

export function isAligned(heading: number, target: Direction, wasAligned: boolean): boolean {
  if (!wasAligned) return sectorAt(heading) === target;
  return Math.abs(turnBetween(heading, bearingOf(target))) <= SECTOR_SPAN / 2 + GRIP;
}
