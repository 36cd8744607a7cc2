import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { ColourName } from '@/constants/tokens';
import { useLook } from '@/providers/LookProvider';
import { ticksPath } from './dialShapes';
import { Text } from './Text';

const TICKS = ticksPath(24, 27.5, 31);

interface Props {
  glyph: string;
  tone: ColourName;
  size?: number;
}

/** A character drawn as a picture: it keeps its size, and screen readers pass over it. */
export function Glyph({ glyph, tone, size = 26 }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      face="han"
      bold
      tone={tone}
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.4, marginTop: -size * 0.08 }}
    >
      {glyph}
    </Text>
  );
}

/** One serif character in a ring of 24 ticks. */
export function Medallion({ glyph, tone, size = 64 }: Props): ReactElement {
  const colour = useLook().colours[tone];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-32 -32 64 64">
        <G fill="none" stroke={colour}>
          <Circle r={31} opacity={0.8} />
          <Circle r={24.5} opacity={0.45} strokeWidth={0.7} />
          <Path d={TICKS} opacity={0.8} />
        </G>
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Glyph glyph={glyph} tone={tone} size={size * 0.42} />
      </View>
    </View>
  );
}
