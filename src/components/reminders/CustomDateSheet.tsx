import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, ConfirmSheet, Sheet } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useObservances } from '@/hooks/useReminders';
import { customDateKey, type CustomDate } from '@/lib/reminders';
import { customDraftSchema, draftOfCustom } from '@/lib/reminders/customDraft';
import { commonMessages } from '@/locales/common';
import { remindersMessages } from '@/locales/reminders';
import { addCustomDate, deleteCustomDate, replaceCustomDate } from '@/stores/reminderChanges';
import { CustomDateFields } from './CustomDateFields';

interface Props {
  /** The date to edit; absent for a new one. */
  saved?: CustomDate;
  onClose: () => void;
}

export function CustomDateSheet({ saved, onClose }: Props): ReactElement {
  const t = useMessages(remindersMessages);
  const common = useMessages(commonMessages);
  const [question, setQuestion] = useState<'discard' | 'delete'>();
  const others = useObservances().reminders.custom.filter(
    (date) => !saved || customDateKey(date) !== customDateKey(saved),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(customDraftSchema(others)),
    defaultValues: draftOfCustom(saved),
  });

  const save = handleSubmit((date) => {
    if (saved) replaceCustomDate(saved, date);
    else addCustomDate(date);
    onClose();
  });

  function remove(date: CustomDate): void {
    deleteCustomDate(date);
    onClose();
  }

  return (
    <Sheet
      title={t(saved ? 'custom.edit' : 'custom.add')}
      onClose={formState.isDirty ? () => setQuestion('discard') : onClose}
      footer={<Button label={common('save')} onPress={save} />}
    >
      <CustomDateFields control={control} />
      {saved && (
        <Button kind="danger" label={common('delete')} onPress={() => setQuestion('delete')} />
      )}
      {question === 'discard' && (
        <ConfirmSheet
          title={t('form.discardTitle')}
          body={t('form.discardBody')}
          confirm={{ label: t('form.discard'), onPress: onClose }}
          onClose={() => setQuestion(undefined)}
        />
      )}
      {question === 'delete' && saved && (
        <ConfirmSheet
          title={t('form.deleteTitle')}
          body={t('form.deleteBody', { label: saved.label })}
          confirm={{ label: common('delete'), onPress: () => remove(saved) }}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </Sheet>
  );
}
