import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod/mini';
import { Button } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { birthDraftSchema, draftOf, EMPTY_DRAFT } from '@/lib/fortune/birthDraft';
import type { Birth } from '@/lib/fortune/profile';
import { BirthFields } from './BirthFields';

interface Props {
  initial?: Birth;
  submitLabel: string;
  onSubmit: (birth: Birth) => void;
}

/** A birth that is typed once and not saved. */
export function BirthForm({ initial, submitLabel, onSubmit }: Props): ReactElement {
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ birth: birthDraftSchema(today) })),
    defaultValues: { birth: initial ? draftOf(initial) : EMPTY_DRAFT },
  });
  const { field, formState } = useController({ control, name: 'birth' });
  return (
    <View className="gap-4">
      <BirthFields
        draft={field.value}
        onChange={field.onChange}
        submitted={formState.isSubmitted}
      />
      <Button label={submitLabel} onPress={handleSubmit(({ birth }) => onSubmit(birth))} />
    </View>
  );
}
