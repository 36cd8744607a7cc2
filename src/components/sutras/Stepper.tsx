import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Text, type Action } from '@/components/ui';

interface Props {
  value: string;
  down: Action;
  up: Action;
}

export function Stepper({ value, down, up }: Props): ReactElement {
  return (
    <View className="flex-row items-center justify-between rounded-full bg-well p-0.5">
      <IconButton icon="remove" {...down} />
      <Text aria-live="polite" variant="secondary" className="shrink text-center">
        {value}
      </Text>
      <IconButton icon="add" {...up} />
    </View>
  );
}
