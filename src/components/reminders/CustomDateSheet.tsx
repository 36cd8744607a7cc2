import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Sheet, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useObservances } from '@/hooks/useReminders';
import { customDateKey, type CustomDate, type YearlyDate } from '@/lib/reminders';
import { customDraftSchema, draftOfCustom } from '@/lib/reminders/customDraft';
import { commonMessages } from '@/locales/common';
import { remindersMessages } from '@/locales/reminders';
import { addCustomDate, deleteCustomDate, replaceCustomDate } from '@/stores/reminderChanges';
import { CustomDateFields } from './CustomDateFields';

interface Props {
  /** The date to edit; absent for a new one. */
  saved?: CustomDate;
  /** Prefills a new date, which then lacks only its name. */
  initialDate?: YearlyDate;
  onClose: () => void;
}

export function CustomDateSheet({ saved, initialDate, onClose }: Props): ReactElement {
  const t = useMessages(remindersMessages);
  const common = useMessages(commonMessages);
  const [question, setQuestion] = useState<'discard' | 'delete'>();
  const others = useObservances().reminders.custom.filter(
    (date) => !saved || customDateKey(date) !== customDateKey(saved),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(customDraftSchema(others)),
    defaultValues: draftOfCustom(
      initialDate ? { ...initialDate, label: '', kind: 'birthday' } : saved,
    ),
  });

  const save = handleSubmit((date) => {
    if (saved) replaceCustomDate(saved, date);
    else addCustomDate(date);
    onClose();
  });

  function confirm(): void {
    if (saved && question === 'delete') deleteCustomDate(saved);
    onClose();
  }

  // Asked in place, since iOS cannot close two stacked sheets at once.
  const footer = question ? (
    <>
      <Text role="alert" aria-live="polite" bold className="pt-2 text-center">
        {t(`form.question.${question}`)}
      </Text>
      <Button
        kind="danger"
        label={question === 'delete' ? common('delete') : t('form.discard')}
        onPress={confirm}
      />
      <Button kind="quiet" label={common('cancel')} onPress={() => setQuestion(undefined)} />
    </>
  ) : (
    <Button label={common('save')} onPress={save} />
  );

  return (
    <Sheet
      title={t(saved ? 'custom.edit' : 'custom.add')}
      onClose={formState.isDirty ? () => setQuestion('discard') : onClose}
      footer={footer}
    >
      <CustomDateFields control={control} autoFocus={Boolean(initialDate)} />
      {saved && !question && (
        <Button kind="danger" label={common('delete')} onPress={() => setQuestion('delete')} />
      )}
    </Sheet>
  );
}
