import { memo, type ReactElement } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { sectorPath, ticksPath, useSvgId } from '@/components/ui';
import { DIAL, GRADIENTS } from '@/constants/tokens';
import { SECTOR_SPAN } from '@/lib/compass';
import { bearingOf, type Direction, type Trigram } from '@/lib/directions';
import { Drawing, RADIUS, type Scaled } from './Drawing';
import { DegreeRing, MountainRing, SectorRing, TrigramRing } from './rings';

const LINES = [
  { d: ticksPath(360, RADIUS.disc - 4, RADIUS.disc), strokeWidth: 0.5, strokeOpacity: 0.6 },
  { d: ticksPath(72, RADIUS.disc - 7, RADIUS.disc), strokeWidth: 0.8 },
  { d: ticksPath(24, RADIUS.degrees, RADIUS.disc), strokeWidth: 1.2 },
  {
    d: ticksPath(24, RADIUS.trigrams, RADIUS.mountains, 7.5),
    strokeWidth: 0.6,
    strokeOpacity: 0.5,
  },
  { d: ticksPath(8, RADIUS.mirror, RADIUS.trigrams, 22.5), strokeWidth: 0.6, strokeOpacity: 0.5 },
];

const SECTOR_PAINT = {
  seek: [GRADIENTS.deity[1], DIAL.target],
  avoid: [DIAL.spoonHollow, DIAL.avoid],
} as const;

function Sheen({ id, paint }: { id: string; paint: readonly [string, string] }): ReactElement {
  return (
    <RadialGradient
      id={id}
      gradientUnits="userSpaceOnUse"
      cx={0}
      cy={0}
      fx={0}
      fy={0}
      r={RADIUS.disc}
    >
      <Stop offset={RADIUS.mirror / RADIUS.disc} stopColor={paint[0]} />
      <Stop offset={0.9} stopColor={paint[1]} />
    </RadialGradient>
  );
}

interface Props extends Scaled {
  marked?: Direction;
  avoid: boolean;
  /** Given, the inner ring names this life trigram's eight sectors. */
  trigram?: Trigram;
}

/** The round heaven. No prop depends on the heading, so it never renders while it turns. */
export const Face = memo(function Face({ scale, marked, avoid, trigram }: Props): ReactElement {
  const id = useSvgId();
  return (
    <Drawing scale={scale} radius={RADIUS.disc + 1}>
      <Defs>
        <Sheen id={`${id}lacquer`} paint={DIAL.lacquer} />
        <Sheen id={`${id}sector`} paint={SECTOR_PAINT[avoid ? 'avoid' : 'seek']} />
      </Defs>
      <Circle r={RADIUS.disc} fill={`url(#${id}lacquer)`} />
      <Circle
        r={(RADIUS.mountains + RADIUS.trigrams) / 2}
        fill="none"
        stroke={DIAL.engraving}
        strokeWidth={RADIUS.mountains - RADIUS.trigrams}
        strokeOpacity={0.1}
      />
      {marked && (
        <Path
          d={sectorPath(bearingOf(marked), SECTOR_SPAN, RADIUS.mirror, RADIUS.disc)}
          fill={`url(#${id}sector)`}
        />
      )}
      <G fill="none" stroke={DIAL.engraving}>
        {LINES.map((line, index) => (
          <Path key={index} {...line} />
        ))}
        <Circle r={RADIUS.disc} strokeWidth={1.5} />
        <Circle r={RADIUS.mountains} />
        <Circle r={RADIUS.trigrams} />
      </G>
      <DegreeRing marked={marked} />
      <MountainRing marked={marked} />
      {trigram ? <SectorRing marked={marked} trigram={trigram} /> : <TrigramRing marked={marked} />}
    </Drawing>
  );
});
