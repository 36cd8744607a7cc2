import { memo, type ReactElement } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { Disc, Spoon } from '@/components/almanac/Spoon';
import { useSvgId } from '@/components/ui';
import { DIAL } from '@/constants/tokens';
import { bearingOf, type Direction } from '@/lib/directions';
import { Drawing, Inscription, RADIUS, type Scaled } from './Drawing';

const HALO = 84;

/** It does not turn, so that the light stays on one side. Lit, it stands for the centre. */
export const Mirror = memo(function Mirror({
  scale,
  lit,
}: Scaled & { lit: boolean }): ReactElement {
  const id = useSvgId();
  return (
    <Drawing scale={scale} radius={lit ? HALO : RADIUS.mirror}>
      <Disc radius={RADIUS.mirror} finish="mirror" />
      {lit && (
        <>
          <Defs>
            <RadialGradient id={id}>
              <Stop offset={0} stopColor={DIAL.onTarget} />
              <Stop offset={RADIUS.mirror / HALO} stopColor={DIAL.mirror[0]} stopOpacity={0.6} />
              <Stop offset={1} stopColor={DIAL.engraving} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={HALO} fill={`url(#${id})`} />
          <Circle r={RADIUS.mirror} fill="none" stroke={DIAL.onTarget} strokeWidth={2} />
          <Inscription text="中" bearing={0} radius={0} size={52} fill={DIAL.spoon} />
        </>
      )}
      <Circle r={RADIUS.mirror - 5} fill="none" stroke={DIAL.mirror[1]} strokeWidth={0.8} />
    </Drawing>
  );
});

/** With nothing to point at, the handle rests to the south, as a 司南's does. */
export const Lodestone = memo(function Lodestone({
  scale,
  direction = 'S',
}: Scaled & { direction?: Direction }): ReactElement {
  return (
    <Drawing scale={scale} radius={RADIUS.mirror}>
      <Spoon radius={RADIUS.mirror} bearing={bearingOf(direction)} />
    </Drawing>
  );
});
