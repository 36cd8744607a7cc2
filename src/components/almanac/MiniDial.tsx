import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { sectorPath, trigramPath } from '@/components/ui';
import { DIAL } from '@/constants/tokens';
import { bearingOf, TRIGRAMS, type Direction } from '@/lib/directions';
import { Disc, Spoon } from './Spoon';

/** A north-up picture of the dial, with the spoon on one direction. */
export const MiniDial = memo(function MiniDial(props: {
  direction: Direction;
  size: number;
}): ReactElement {
  const bearing = bearingOf(props.direction);
  return (
    <Svg aria-hidden width={props.size} height={props.size} viewBox="-36 -36 72 72">
      <Disc radius={35} finish="lacquer" />
      <Path d={sectorPath(bearing, 45, 22, 35)} fill={DIAL.target} />
      <Circle r={35} fill="none" stroke={DIAL.engraving} />
      {TRIGRAMS.map((trigram, index) => (
        <Path
          key={trigram}
          d={trigramPath(trigram, 10, 25.2)}
          transform={`rotate(${index * 45})`}
          fill={index * 45 === bearing ? DIAL.onTarget : DIAL.engraving}
        />
      ))}
      <Disc radius={22} finish="mirror" />
      <Spoon radius={22} bearing={bearing} />
    </Svg>
  );
});
