import { fetusSpiritOf, type DayRecord } from '../almanac';
import type { Direction } from '../directions';
import { sectorsOf } from '../fortune/trigram';
import type { Selection } from './link';
import { peachBlossomOf } from './peachBlossom';

/** What the dial marks: a sector to seek or avoid, its hub, or nothing until a person is chosen. */
export type Aim =
  { kind: 'seek' | 'avoid'; direction: Direction } | { kind: 'centre' | 'none'; direction?: never };

export function aimOf({ mode, sign, chart, target }: Selection, day: DayRecord): Aim {
  switch (mode) {
    case 'wealth':
      return { kind: 'seek', direction: day.wealthDir };
    case 'joy':
      return { kind: 'seek', direction: day.joyDir };
    case 'clash':
      return { kind: 'avoid', direction: day.clashDir };
    case 'fetus': {
      const { direction } = fetusSpiritOf(day.dayGZ);
      return direction ? { kind: 'avoid', direction } : { kind: 'centre' };
    }
    case 'peach':
      return sign ? { kind: 'seek', direction: peachBlossomOf(sign).direction } : { kind: 'none' };
    case 'trigram': {
      const places = chart ? [...sectorsOf(chart.trigram), ...chart.stars] : [];
      const place = places.find(({ name }) => name === target);
      if (!place) return { kind: 'none' };
      const bad = 'good' in place && !place.good;
      return { kind: bad ? 'avoid' : 'seek', direction: place.direction };
    }
  }
}
