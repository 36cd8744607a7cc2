import type { ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { pointAt, sectorPath, useSvgId } from '@/components/ui';
import { DIAL } from '@/constants/tokens';
import { bearingOf } from '@/lib/directions';
import type { Star } from '@/lib/fortune/stars';
import type { Sector } from '@/lib/fortune/trigram';
import { useLook } from '@/providers/LookProvider';

interface Props {
  sectors: Sector[];
  stars: Star[];
  radius: number;
  width: number;
  height: number;
}

const MIRROR = 0.32;
const PETAL_ROOT = 0.37;

/** A star is named in a corner, where there is room: its own, or the next one clockwise. */
export function cornerOf({ direction }: Star): number {
  return Math.floor(bearingOf(direction) / 90) * 90 + 45;
}

function leaderPath(star: Star, radius: number): string {
  const [from, to] = [bearingOf(star.direction), cornerOf(star)];
  const orbit = radius + 10;
  return (
    `M${pointAt(from, radius)}L${pointAt(from, orbit)}` +
    `A${orbit},${orbit} 0 0 1 ${pointAt(to, orbit)}L${pointAt(to, radius * 1.17)}`
  );
}

export function RoseDrawing({ sectors, stars, radius, width, height }: Props): ReactElement {
  const { colours } = useLook();
  const mirror = useSvgId();
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
    >
      <Defs>
        <LinearGradient id={mirror} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={DIAL.mirror[0]} />
          <Stop offset={1} stopColor={DIAL.mirror[1]} />
        </LinearGradient>
      </Defs>
      {sectors.map(({ name, direction, good }) => (
        <Path
          key={name}
          d={sectorPath(bearingOf(direction), 43.6, radius * PETAL_ROOT, radius)}
          fill={name === '生氣' ? colours.accent : colours[good ? 'tint' : 'well']}
          stroke={good ? colours.accent : 'none'}
        />
      ))}
      <Circle r={radius * MIRROR} fill={`url(#${mirror})`} />
      {stars.map((star) => {
        const [cx, cy] = pointAt(bearingOf(star.direction), radius);
        return (
          <G key={star.name}>
            <Path d={leaderPath(star, radius)} fill="none" stroke={colours.jade} />
            <Circle
              cx={cx}
              cy={cy}
              r={5}
              fill={colours.jade}
              stroke={colours.raised}
              strokeWidth={2}
            />
          </G>
        );
      })}
    </Svg>
  );
}
