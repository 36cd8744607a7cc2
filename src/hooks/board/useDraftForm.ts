import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type Control, type DefaultValues } from 'react-hook-form';
import type * as z from 'zod/mini';
import type { BoardClient } from '@/services/board';
import { changeDraft, readDraft, sendingId } from '@/stores/board/drafts';
import { useWrite, type WriteStatus } from './useWrite';

interface Options<Fields, Result> {
  key: string;
  schema: z.ZodMiniType<Fields, Fields>;
  blank: Fields;
  send: (client: BoardClient, fields: Fields, id: string) => Promise<Result>;
  onSent: (result: Result) => unknown;
  /** Called when no response arrived, so the server may or may not have the text. */
  onNoResponse?: () => void;
}

interface DraftForm<Fields extends Record<string, string>> {
  control: Control<Fields>;
  status: WriteStatus;
  submit: () => void;
  discard: () => void;
  clearFailure: () => void;
}

/** A form whose text is saved as it is typed, and let go only once the server has it. */
export function useDraftForm<Fields extends Record<string, string>, Result>(
  options: Options<Fields, Result>,
): DraftForm<Fields> {
  const { key, schema, blank, send, onSent, onNoResponse } = options;
  const { control, handleSubmit, reset, subscribe } = useForm<Fields>({
    resolver: zodResolver(schema),
    defaultValues: { ...blank, ...readDraft(key).fields } as DefaultValues<Fields>,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void changeDraft(key, { fields: { ...values } }),
      }),
    [key, subscribe],
  );

  function discard(): void {
    // Not left to the subscription: the answer may come after the screen has closed.
    void changeDraft(key, { fields: blank });
    reset(blank);
  }

  const { run, clearFailure, ...status } = useWrite(
    async (client, fields: Fields) => {
      const typed = JSON.stringify(readDraft(key).fields);
      const result = await send(client, fields, await sendingId(key));
      return { result, isUnchanged: JSON.stringify(readDraft(key).fields) === typed };
    },
    {
      onDone: ({ result, isUnchanged }) => {
        if (isUnchanged) discard();
        return onSent(result);
      },
      onFailed: ({ code }) => {
        if (code === 'alreadySent') void changeDraft(key, { id: undefined });
        if (code === 'unreachable' || code === 'timedOut') onNoResponse?.();
      },
    },
  );

  return {
    control,
    status,
    discard,
    clearFailure,
    submit: () => void handleSubmit((fields) => run(fields))(),
  };
}
