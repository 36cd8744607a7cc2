import type { ReactElement } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { useSvgId } from '@/components/ui';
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
      <Path
        d="M0-52L3.2-46C3.8-40 2.2-34 2.4-20C2.5-12 4-8 8-4C12.5 1 14.5 7 14.5 15C14.5 28 8.5 37 0 37S-14.5 28-14.5 15C-14.5 7-12.5 1-8-4C-4-8-2.5-12-2.4-20C-2.2-34-3.8-40-3.2-46Z"
        fill={DIAL.spoon}
      />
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
