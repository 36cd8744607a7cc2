import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColourName } from '@/constants/tokens';
import { useLook } from '@/providers/LookProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: ColourName;
  size?: number;
}

export function Icon({ name, tone = 'soft', size = 22 }: Props): ReactElement {
  const { colours } = useLook();
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colours[tone]} />
    </View>
  );
}
