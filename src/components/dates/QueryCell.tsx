import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Text, type TypeChoice } from '@/components/ui';

/** Its cells stand side by side while they fit. The card's edge hides their outer hairlines. */
export function QueryRow({ children }: PropsWithChildren): ReactElement {
  return <View className="-ml-px -mt-px flex-row flex-wrap">{children}</View>;
}

interface Props extends Pick<TypeChoice, 'tone'> {
  label: string;
  value: string;
  onPress: () => void;
}

/** One part of a query, which opens its picker. */
export function QueryCell({ label, value, tone, onPress }: Props): ReactElement {
  return (
    <View className="max-w-full grow border-l border-t border-line">
      <Tap onPress={onPress} className="flex-row items-center gap-2 py-2.5 pl-4 pr-3">
        <View className="shrink grow">
          <Text variant="label" tone="soft">
            {label}
          </Text>
          <Text variant="heading" tone={tone}>
            {value}
          </Text>
        </View>
        <Icon name="chevron-down" tone="faint" size={18} />
      </Tap>
    </View>
  );
}
