import type { PropsWithChildren, ReactElement } from 'react';
import { Button, Sheet } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { commonMessages } from '@/locales/common';
import { remindersMessages } from '@/locales/reminders';

export interface TimeChoice {
  /** 'HH:mm'. */
  time: string;
  onChange: (time: string) => void;
  onClose: () => void;
}

export function TimeSheet({
  onClose,
  children,
}: PropsWithChildren<Pick<TimeChoice, 'onClose'>>): ReactElement {
  const t = useMessages(remindersMessages);
  const common = useMessages(commonMessages);
  return (
    <Sheet
      title={t('timing.time')}
      onClose={onClose}
      footer={<Button label={common('done')} onPress={onClose} />}
    >
      {children}
    </Sheet>
  );
}
