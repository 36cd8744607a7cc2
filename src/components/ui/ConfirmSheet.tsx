import type { ReactElement } from 'react';
import { useMessages } from '@/hooks/useMessages';
import { commonMessages } from '@/locales/common';
import { Button, type Action } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  /** May quote what a person typed. */
  body: string;
  confirm: Action & { busy?: boolean };
  error?: string;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, body, confirm, error, onClose }: Props): ReactElement {
  const t = useMessages(commonMessages);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="soft" face="system" className="px-1">
        {body}
      </Text>
      {error ? (
        <Text role="alert" variant="secondary" tone="danger" className="px-1">
          {error}
        </Text>
      ) : null}
      <Button kind="danger" {...confirm} />
      <Button kind="quiet" label={t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
