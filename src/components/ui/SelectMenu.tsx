import { useMemo, type ReactElement } from 'react';
import { Platform, View, type AccessibilityActionEvent } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { RADII, SIZES } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useLook } from '@/providers/LookProvider';
import type { Choice, Option } from './Segmented';
import { Text, useTypeStyle } from './Text';

const ROWS_IN_VIEW = 7;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SelectMenu<Value extends string | number>(choice: Choice<Value>): ReactElement {
  const { colours } = useLook();
  const { scale, contentWidth } = useLayout();
  const rowHeight = Math.round(SIZES.control * scale);
  // The library writes into its items, so it gets copies.
  const items = useMemo(() => choice.options.map((option) => ({ ...option })), [choice.options]);
  const position = items.findIndex((item) => item.value === choice.value);

  function selectAdjacentOption({ nativeEvent }: AccessibilityActionEvent): void {
    const option = items[position + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (option) choice.onChange(option.value);
  }

  return (
    // VoiceOver cannot reach the options in the library's list, so it gets a picker-wheel control.
    <View
      accessible={Platform.OS === 'ios'}
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      aria-valuetext={items[position]?.label}
      onAccessibilityAction={selectAdjacentOption}
    >
      <Dropdown
        mode="modal"
        data={items}
        labelField="label"
        valueField="value"
        value={items[position]}
        placeholder=""
        onChange={(item: Option<Value>) => choice.onChange(item.value)}
        accessibilityLabel={`${choice.label} ${items[position]?.label ?? ''}`}
        style={{ minHeight: SIZES.control - 2, paddingLeft: 14, paddingRight: 32 }}
        selectedTextStyle={useTypeStyle({})}
        renderRightIcon={() => null}
        backgroundColor={colours.scrim}
        activeColor={colours.tint}
        containerStyle={{
          width: contentWidth,
          maxHeight: rowHeight * ROWS_IN_VIEW,
          overflow: 'hidden',
          borderRadius: RADII.card,
          borderColor: colours.line,
          backgroundColor: colours.raised,
        }}
        autoScroll={false}
        flatListProps={{
          initialScrollIndex: Math.max(0, Math.min(position - 3, items.length - ROWS_IN_VIEW)),
          getItemLayout: (_, index) => ({ index, length: rowHeight, offset: index * rowHeight }),
        }}
        renderItem={(item: Option<Value>, on) => (
          <View className="justify-center px-4" style={{ height: rowHeight }}>
            <Text bold={on} tone={on ? 'accent' : 'text'}>
              {item.label}
            </Text>
          </View>
        )}
      />
    </View>
  );
}
