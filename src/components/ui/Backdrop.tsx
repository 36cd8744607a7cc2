import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { useLook } from '@/providers/LookProvider';
import { ticksPath } from './dialShapes';
import { useSvgId } from './useSvgId';

const WASHES = [
  { colour: 'wash1', x: 0.1, y: 0, radius: 500 },
  { colour: 'wash2', x: 1.05, y: 0.42, radius: 380 },
  { colour: 'wash3', x: 0, y: 0.85, radius: 380 },
] as const;

const DIAL_TICKS = ticksPath(120, 154, 160) + ticksPath(24, 128, 160, 7.5);

/** The still sky, or paper, behind a screen. */
export const Backdrop = memo(function Backdrop({ dial }: { dial?: boolean }): ReactElement {
  const { colours } = useLook();
  const { width, height } = useWindowDimensions();
  const id = useSvgId();
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden bg-canvas">
      <Svg width={width} height={height}>
        <Defs>
          {WASHES.map(({ colour }) => (
            <RadialGradient key={colour} id={id + colour}>
              <Stop offset={0} stopColor={colours[colour]} />
              <Stop offset={1} stopColor={colours[colour]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {WASHES.map(({ colour, x, y, radius }) => (
          <Circle
            key={colour}
            cx={x * width}
            cy={y * height}
            r={radius}
            fill={`url(#${id}${colour})`}
          />
        ))}
        {dial && (
          <G
            transform={`translate(${width - 18} 56)`}
            fill="none"
            stroke={colours.accent}
            opacity={0.1}
          >
            {[92, 128, 160].map((radius) => (
              <Circle key={radius} r={radius} />
            ))}
            <Path d={DIAL_TICKS} />
          </G>
        )}
      </Svg>
    </View>
  );
});
