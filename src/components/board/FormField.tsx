import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field, type FieldProps } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { CODE, countedLength, LENGTHS, type InputFault, type LimitedText } from '@/lib/board';
import { boardMessages } from '@/locales/board';

/** A pasted article stays whole, to be cut down by hand; a whole book would not fit in storage. */
const MOST_KEPT = 50_000;

export type FormFieldProps<Fields extends FieldValues> = FieldProps & {
  control: Control<Fields>;
  /** A field named after one of the limits is held to it as it is typed. */
  name: Path<Fields>;
  counted?: boolean;
};

export function FormField<Fields extends FieldValues>({
  control,
  name,
  counted,
  ...input
}: FormFieldProps<Fields>): ReactElement {
  const t = useMessages(boardMessages);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const kind = name in LENGTHS ? (name as LimitedText) : undefined;
  const limit = kind && { ...LENGTHS[kind], length: countedLength(kind, value) };
  const fault =
    limit && limit.length > limit.max
      ? 'tooLong'
      : (fieldState.error?.message as InputFault | undefined);
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      maxLength={MOST_KEPT}
      aside={counted && limit ? `${limit.length} / ${limit.max}` : undefined}
      error={fault && t(`fault.${fault}`, { ...limit, digits: CODE.digits })}
      {...input}
    />
  );
}
