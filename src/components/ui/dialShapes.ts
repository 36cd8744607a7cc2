import { TRIGRAM_LINES, type Trigram } from '@/lib/directions';
import { range } from '@/lib/numbers';

// SVG paths about the origin. Bearings run clockwise from straight up.

export function pointAt(bearing: number, radius: number): [x: number, y: number] {
  const angle = (bearing * Math.PI) / 180;
  const rounded = (value: number): number => Math.round(value * 100) / 100;
  return [rounded(radius * Math.sin(angle)), rounded(-radius * Math.cos(angle))];
}

/** The part of a ring that is `span` degrees wide and centred on a bearing. */
export function sectorPath(bearing: number, span: number, inner: number, outer: number): string {
  const [from, to] = [bearing - span / 2, bearing + span / 2];
  return (
    `M${pointAt(from, outer)}A${outer},${outer} 0 0 1 ${pointAt(to, outer)}` +
    `L${pointAt(to, inner)}A${inner},${inner} 0 0 0 ${pointAt(from, inner)}Z`
  );
}

export function ticksPath(count: number, inner: number, outer: number, first = 0): string {
  return range(0, count)
    .map((tick) => first + (tick * 360) / count)
    .map((bearing) => `M${pointAt(bearing, inner)}L${pointAt(bearing, outer)}`)
    .join('');
}

/** A trigram whose bottom line starts `base` above the origin. The fonts have no trigrams. */
export function trigramPath(trigram: Trigram, width: number, base: number): string {
  const thickness = width * 0.14;
  const bar = (x: number, y: number, length: number): string =>
    `M${x},${y}h${length}v${-thickness}h${-length}z`;
  return TRIGRAM_LINES[trigram]
    .map((whole, line) => {
      const y = -base - line * width * 0.25;
      if (whole) return bar(-width / 2, y, width);
      return bar(-width / 2, y, width * 0.41) + bar(width * 0.09, y, width * 0.41);
    })
    .join('');
}

/** The spoon's outline on a mirror of radius 57, with its handle pointing up. */
export const SPOON_PATH =
  'M0-52L3.2-46C3.8-40 2.2-34 2.4-20C2.5-12 4-8 8-4C12.5 1 14.5 7 14.5 15C14.5 28 8.5 37 0 37S-14.5 28-14.5 15C-14.5 7-12.5 1-8-4C-4-8-2.5-12-2.4-20C-2.2-34-3.8-40-3.2-46Z';
