import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { hanFont } from '@/components/ui';
import { PALETTES } from '@/constants/tokens';
import { useLanguage } from '@/providers/LanguageProvider';

/** Outer radii, in the units of a plate that is 358 wide. */
export const RADIUS = {
  plate: 179,
  disc: 171,
  degrees: 161,
  mountains: 140,
  trigrams: 108,
  mirror: 57,
};

/** The disc is dark in both themes, so what is written on it takes the night's colours. */
export const INK = PALETTES.night;

export interface Scaled {
  /** Pixels per unit. */
  scale: number;
}

/** One layer of the dial, about its centre. Each is painted once, and after that only moved. */
export function Drawing(props: PropsWithChildren<Scaled & { radius: number }>): ReactElement {
  const { radius, scale, children } = props;
  const side = 2 * radius;
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View className="web:will-change-transform">
        <Svg
          width={side * scale}
          height={side * scale}
          viewBox={`${-radius} ${-radius} ${side} ${side}`}
        >
          {children}
        </Svg>
      </View>
    </View>
  );
}

const SANS = {
  sans: { fontFamily: 'DMSans' },
  // On Android, a bold `fontWeight` replaces a bundled font with the system font.
  bold: { fontFamily: 'DMSansBold', fontWeight: Platform.OS === 'android' ? '400' : '600' },
} as const;

/** The middle of a character lies this many ems above its baseline. */
const MIDDLE = 0.37;

interface InscriptionProps {
  text: string;
  bearing: number;
  radius: number;
  size: number;
  fill: string;
  /** The Chinese serif, unless given. */
  face?: keyof typeof SANS;
}

/** Words centred on a point of a ring, with their feet to the hub. */
export function Inscription(props: InscriptionProps): ReactElement {
  const { text, bearing, radius, size, fill, face } = props;
  const language = useLanguage();
  return (
    <Text
      transform={`rotate(${bearing})`}
      y={size * MIDDLE - radius}
      textAnchor="middle"
      fontSize={size}
      fill={fill}
      {...(face ? SANS[face] : { fontFamily: hanFont(language) })}
    >
      {text}
    </Text>
  );
}
