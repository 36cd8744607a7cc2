import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface Choice<Value> {
  /** Names the whole choice. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function Segments<Value extends string>(choice: Choice<Value>): ReactNode {
  return choice.options.map(({ value, label }) => {
    const isSelected = value === choice.value;
    return (
      <Tap
        key={value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => choice.onChange(value)}
        className={`min-h-touch min-w-touch max-w-full grow items-center justify-center rounded-full px-3 ${isSelected ? 'bg-accent' : 'bg-transparent'}`}
      >
        <Text variant="secondary" bold={isSelected} tone={isSelected ? 'onAccent' : 'soft'}>
          {label}
        </Text>
      </Tap>
    );
  });
}

/** Wraps onto more rows when the labels do not fit, so that no option is hidden. */
export function Segmented<Value extends string>(choice: Choice<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={choice.label}
      className="max-w-full flex-row flex-wrap rounded-sheet bg-well p-0.5"
    >
      <Segments {...choice} />
    </View>
  );
}

/** Stays on one row and scrolls. For the navigation at the top of a screen. */
export function ScrollingSegmented<Value extends string>(choice: Choice<Value>): ReactElement {
  const track = useRef<ScrollView>(null);
  const [overflow, setOverflow] = useState({ content: 0, frame: 0 });
  const position = choice.options.findIndex((option) => option.value === choice.value);
  const progress = position / (choice.options.length - 1);

  // When the labels do not fit, the chosen one is kept in view.
  useEffect(() => {
    const hidden = overflow.content - overflow.frame;
    if (hidden > 0) track.current?.scrollTo({ x: hidden * progress });
  }, [overflow, progress]);

  return (
    <View className="overflow-hidden rounded-full bg-well">
      <ScrollView
        ref={track}
        horizontal
        role="radiogroup"
        aria-label={choice.label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow p-0.5"
        onContentSizeChange={(content) => setOverflow((sizes) => ({ ...sizes, content }))}
        onLayout={({ nativeEvent: { layout } }) =>
          setOverflow((sizes) => ({ ...sizes, frame: layout.width }))
        }
      >
        <Segments {...choice} />
      </ScrollView>
    </View>
  );
}
