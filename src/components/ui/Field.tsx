import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useLook } from '@/providers/LookProvider';
import { Text, useTypeStyle } from './Text';

export interface Labelling {
  label: string;
  error?: string;
  hint?: string;
  /** At the label's far end, such as a character count. */
  aside?: string;
}

/** A label above any control, and its error or hint below. */
export function Labelled(props: PropsWithChildren<Labelling>): ReactElement {
  const { label, error, hint, aside, children } = props;
  return (
    <View className="gap-1">
      <View className="flex-row justify-between gap-2 px-1">
        <Text variant="label" tone="soft" bold className="shrink">
          {label}
        </Text>
        {aside ? (
          <Text variant="label" tone="faint">
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondary" tone="danger" className="px-1">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="label" tone="faint" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export type FieldProps = Labelling &
  TextInputProps & {
    ref?: Ref<TextInput>;
    /** Beside the box, such as a button. */
    end?: ReactNode;
  };

export function Field({ label, error, hint, aside, end, ...input }: FieldProps): ReactElement {
  const { colours, theme } = useLook();
  // A line height pushes a one-line input's text off centre on iOS.
  const { lineHeight, ...type } = useTypeStyle({ face: 'system' });
  const height = input.multiline ? 'min-h-32 py-3' : 'min-h-control';
  return (
    <Labelled label={label} error={error} hint={hint} aside={aside}>
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colours.faint}
          selectionColor={colours.accent}
          keyboardAppearance={theme === 'night' ? 'dark' : 'light'}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          className={`min-w-0 flex-1 rounded-cell border px-3.5 ${height} ${error ? 'border-danger' : 'border-edge'}`}
          style={[type, input.multiline && { lineHeight }, input.style]}
        />
        {end}
      </View>
    </Labelled>
  );
}
