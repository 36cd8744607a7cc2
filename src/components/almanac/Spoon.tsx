import type { ReactElement } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { SPOON_PATH, useSvgId } from '@/components/ui';
import { DIAL } from '@/constants/tokens';

// Parts of a dial, drawn about the origin of the SVG that holds them.

/** A disc lit from the upper left: the dial's lacquer, or its gold mirror. */
export function Disc({
  radius,
  finish,
}: {
  radius: number;
  finish: 'lacquer' | 'mirror';
}): ReactElement {
  const id = useSvgId();
  const [lit, shaded] = DIAL[finish];
  return (
    <>
      <Defs>
        <RadialGradient id={id} cx="35%" cy="30%" fx="35%" fy="30%" r="80%">
          <Stop offset={0} stopColor={lit} />
          <Stop offset={1} stopColor={shaded} />
        </RadialGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${id})`} />
    </>
  );
}

/** The lodestone spoon on a mirror of that radius. Its handle points along the bearing. */
export function Spoon({ radius, bearing }: { radius: number; bearing: number }): ReactElement {
  return (
    <G transform={`rotate(${bearing}) scale(${radius / 57})`}>
      <Path d={SPOON_PATH} fill={DIAL.spoon} />
      <Ellipse cy={17} rx={10.5} ry={15.5} fill={DIAL.spoonHollow} />
      <Path
        d="M-7 10C-9 16-7 22-3 25"
        fill="none"
        stroke={DIAL.onTarget}
        strokeWidth={1.5}
        strokeLinecap="round"
        opacity={0.55}
      />
    </G>
  );
}
