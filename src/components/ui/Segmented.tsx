import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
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
  const navigation = useNavigation();
  const track = useRef<ScrollView>(null);
  const widths = useRef({ content: 0, frame: 0 });
  const selectedIndex = choice.options.findIndex((option) => option.value === choice.value);
  const progress = selectedIndex / (choice.options.length - 1);

  const scrollToSelection = useCallback(() => {
    const overflowWidth = widths.current.content - widths.current.frame;
    if (widths.current.frame > 0 && overflowWidth > 0) {
      track.current?.scrollTo({ x: overflowWidth * progress });
    }
  }, [progress]);

  useEffect(() => scrollToSelection(), [scrollToSelection]);
  // An option that leads to another screen leaves this one scrolled away from its selection.
  useEffect(
    () => navigation.addListener('focus', scrollToSelection),
    [navigation, scrollToSelection],
  );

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
        onContentSizeChange={(width) => {
          widths.current.content = width;
          scrollToSelection();
        }}
        onLayout={({ nativeEvent }) => {
          widths.current.frame = nativeEvent.layout.width;
          scrollToSelection();
        }}
      >
        <Segments {...choice} />
      </ScrollView>
    </View>
  );
}
