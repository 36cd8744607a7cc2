import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '@/components/board/FormField';
import { IconButton } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { LENGTHS } from '@/lib/board';
import { accountMessages } from '@/locales/account';

type Props<Fields extends FieldValues> = Omit<FormFieldProps<Fields>, 'label'>;

export function EmailField<Fields extends FieldValues>(props: Props<Fields>): ReactElement {
  const t = useMessages(accountMessages);
  return (
    <FormField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Fields extends FieldValues>(props: Props<Fields>): ReactElement {
  const t = useMessages(accountMessages);
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      label={t('password')}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      end={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          tone="soft"
          label={t(isShown ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

export function NicknameField<Fields extends FieldValues>(props: Props<Fields>): ReactElement {
  const t = useMessages(accountMessages);
  return (
    <FormField
      counted
      label={t('nickname')}
      hint={t('nicknameHint', LENGTHS.nickname)}
      autoComplete="nickname"
      {...props}
    />
  );
}
