import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '@/components/ui';
import { DIAL, GRADIENTS, RADII } from '@/constants/tokens';
import { Drawing, INK, RADIUS, type Scaled } from './Drawing';

// The upper left corner: its border, and the 回 fret of old bronzes.
const BORDER = 'M-169-62V-154a15 15 0 0 1 15-15H-62';
const FRET = 'M-159-104V-159H-131V-132H-152V-152H-138V-139H-145V-146M-124-159H-104';
const EDGE = RADIUS.plate - 0.5;

/** The square earth: bronze, lit from the upper left and greening in the far corner. */
export const Plate = memo(function Plate({ scale }: Scaled): ReactElement {
  const id = useSvgId();
  return (
    <Drawing scale={scale} radius={RADIUS.plate}>
      <Defs>
        <LinearGradient id={id} x1="0%" y1="0%" x2="135%" y2="135%">
          <Stop offset={0} stopColor={GRADIENTS.bronze[0]} />
          <Stop offset={0.44} stopColor={GRADIENTS.bronze[1]} />
          <Stop offset={1} stopColor={INK.wash3} />
        </LinearGradient>
      </Defs>
      <Rect
        x={-EDGE}
        y={-EDGE}
        width={2 * EDGE}
        height={2 * EDGE}
        rx={RADII.sheet}
        fill={`url(#${id})`}
        stroke={DIAL.engraving}
        strokeOpacity={0.6}
      />
      {['1 1', '-1 1', '1 -1', '-1 -1'].map((corner) => (
        <G
          key={corner}
          transform={`scale(${corner})`}
          fill="none"
          stroke={DIAL.engraving}
          strokeOpacity={0.55}
        >
          <Path d={BORDER} />
          <Path d={FRET} strokeWidth={1.5} />
        </G>
      ))}
      <Circle r={RADIUS.disc + 3} fill={INK.onAccent} fillOpacity={0.6} />
    </Drawing>
  );
});

/** The gold rim of a dial that has found its target. */
export const Rim = memo(function Rim({ scale }: Scaled): ReactElement {
  return (
    <Drawing scale={scale} radius={RADIUS.plate}>
      <G fill="none" stroke={DIAL.mirror[0]}>
        {[13, 10, 7].map((glow) => (
          <Circle key={glow} r={RADIUS.disc + 1} strokeWidth={glow} strokeOpacity={0.14} />
        ))}
        <Circle r={RADIUS.disc + 1} strokeWidth={4} />
      </G>
    </Drawing>
  );
});

export function Pointer(): ReactElement {
  return (
    <View className="absolute -top-1.5 self-center">
      <Svg width={22} height={23} viewBox="-11 -1 22 23">
        <Path
          d="M-9 0H9L0 20Z"
          fill={DIAL.onTarget}
          stroke={INK.onAccent}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
