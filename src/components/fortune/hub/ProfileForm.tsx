import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, View, type ScrollView } from 'react-native';
import * as z from 'zod/mini';
import { BirthFields } from '@/components/profiles/BirthFields';
import { Button, Card, ConfirmSheet, Field, Icon, Screen, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { lengthOf, tidyLine } from '@/lib/board/text';
import { birthDraftSchema, draftOf, EMPTY_DRAFT } from '@/lib/fortune/birthDraft';
import { labelSchema, LONGEST_LABEL, type BirthProfile } from '@/lib/fortune/profile';
import { commonMessages } from '@/locales/common';
import { fortuneMessages } from '@/locales/fortune';
import { deleteProfile, saveProfile } from '@/stores/profiles';
import { LeaveGuard } from './LeaveGuard';

interface Props {
  id: string;
  saved?: BirthProfile;
  onSaved: () => void;
}

function LabelField(props: {
  value: string;
  onChange: (text: string) => void;
  refused: boolean;
}): ReactElement {
  const t = useMessages(fortuneMessages);
  const length = lengthOf(tidyLine(props.value));
  const tooLong = length > LONGEST_LABEL;
  const fault = t(tooLong ? 'form.longLabel' : 'form.emptyLabel', { most: LONGEST_LABEL });
  return (
    <Field
      label={t('form.label')}
      placeholder={t('form.labelExample')}
      aside={`${length} / ${LONGEST_LABEL}`}
      autoComplete="off"
      autoCapitalize="words"
      enterKeyHint="done"
      value={props.value}
      error={tooLong || (props.refused && length === 0) ? fault : undefined}
      onChangeText={props.onChange}
    />
  );
}

function DeleteButton({ name, onDelete }: { name: string; onDelete: () => void }): ReactElement {
  const t = useMessages(fortuneMessages);
  const common = useMessages(commonMessages);
  const [asking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('form.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('form.deleteTitle')}
          body={t('form.deleteBody', { name })}
          confirm={{ label: common('delete'), onPress: confirm }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function ProfileForm({ id, saved, onSaved }: Props): ReactElement {
  const t = useMessages(fortuneMessages);
  const common = useMessages(commonMessages);
  const today = useToday();
  const scroller = useRef<ScrollView>(null);
  const birthTop = useRef(0);
  const [outcome, setOutcome] = useState<'saved' | 'deleted'>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ label: labelSchema, birth: birthDraftSchema(today) })),
    defaultValues: { label: saved?.label ?? '', birth: saved ? draftOf(saved) : EMPTY_DRAFT },
  });

  // The screen leaves one render after the outcome, once the guard has stood down.
  const leave = useEffectEvent(() => {
    if (outcome === 'saved') return onSaved();
    router.dismissTo('/fortune');
    void deleteProfile(id);
  });
  useEffect(() => {
    if (outcome) leave();
  }, [outcome]);

  function submit(): Promise<void> {
    Keyboard.dismiss();
    return handleSubmit(
      async ({ label, birth }) => {
        const createdAt = saved?.createdAt ?? new Date().toISOString();
        if (await saveProfile({ id, label, createdAt, ...birth })) setOutcome('saved');
      },
      (errors) => scroller.current?.scrollTo({ y: errors.label ? 0 : birthTop.current }),
    )();
  }

  return (
    <Screen
      title={t(saved ? 'form.edit' : 'add')}
      scrollRef={scroller}
      footer={<Button label={common('save')} onPress={submit} />}
    >
      <Card className="gap-3 p-4">
        <Controller
          control={control}
          name="label"
          render={({ field, fieldState }) => (
            <LabelField
              value={field.value}
              onChange={field.onChange}
              refused={fieldState.invalid}
            />
          )}
        />
        <View onLayout={({ nativeEvent }) => (birthTop.current = nativeEvent.layout.y)}>
          <Controller
            control={control}
            name="birth"
            render={({ field }) => (
              <BirthFields
                draft={field.value}
                onChange={field.onChange}
                submitted={formState.isSubmitted}
              />
            )}
          />
        </View>
      </Card>
      <View className="flex-row gap-2 p-2">
        <Icon name="lock-closed-outline" tone="jade" size={20} />
        <Text variant="label" tone="soft" className="flex-1">
          {t('form.privacy')}
        </Text>
      </View>
      {saved && <DeleteButton name={saved.label} onDelete={() => setOutcome('deleted')} />}
      <LeaveGuard unsaved={formState.isDirty && !outcome} />
    </Screen>
  );
}
