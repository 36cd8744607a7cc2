import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Tap, Text, type Choice } from '@/components/ui';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { useLayout } from '@/hooks/useLayout';

const ROWS_IN_VIEW = 6.5;

/** Every year, or month, at once, opened at the chosen one. */
export function NumberGrid({
  columns,
  ...choice
}: Choice<number> & { columns: number }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const rowHeight = Math.round(24 + 24 * useLayout().scale);
  const row = Math.floor(choice.options.findIndex(({ value }) => value === choice.value) / columns);
  const isPainted = useAfterFirstPaint();
  const cellSize = { width: `${100 / columns - 0.01}%`, height: rowHeight } as const;
  return (
    <ScrollView
      ref={scroller}
      nestedScrollEnabled
      role="radiogroup"
      aria-label={choice.label}
      style={{ maxHeight: rowHeight * ROWS_IN_VIEW }}
      contentContainerClassName="flex-row flex-wrap"
      onContentSizeChange={() =>
        scroller.current?.scrollTo({ y: Math.max(0, row - 3) * rowHeight, animated: false })
      }
    >
      {choice.options.map(({ value, label }, index) => {
        const isNearSelection = Math.abs(index / columns - row) <= ROWS_IN_VIEW + 1;
        if (!isPainted && !isNearSelection) return <View key={value} style={cellSize} />;
        const on = value === choice.value;
        return (
          <Tap
            key={value}
            role="radio"
            aria-checked={on}
            onPress={() => choice.onChange(value)}
            className={`items-center justify-center rounded-cell ${on ? 'bg-accent' : 'bg-transparent'}`}
            style={cellSize}
          >
            <Text bold={on} tone={on ? 'onAccent' : 'text'}>
              {label}
            </Text>
          </Tap>
        );
      })}
    </ScrollView>
  );
}
