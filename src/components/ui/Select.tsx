import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Labelled, type Labelling } from './Field';
import { Icon } from './Icon';
import type { Choice } from './Segmented';
import { SelectMenu } from './SelectMenu';

/** One of many, in a field's shape. */
export function Select<Value extends string | number>({
  error,
  hint,
  ...choice
}: Choice<Value> & Omit<Labelling, 'aside'>): ReactElement {
  return (
    <Labelled label={choice.label} error={error} hint={hint}>
      <View
        className={`justify-center rounded-cell border ${error ? 'border-danger' : 'border-edge'}`}
      >
        <View className="absolute right-2.5">
          <Icon name="chevron-down" tone="accent" size={18} />
        </View>
        <SelectMenu {...choice} />
      </View>
    </Labelled>
  );
}
