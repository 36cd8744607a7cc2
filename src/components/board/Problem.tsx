import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, Text } from '@/components/ui';
import type { WriteStatus } from '@/hooks/board/useWrite';
import { useMessages } from '@/hooks/useMessages';
import { useOnline } from '@/hooks/useOnline';
import type { BoardErrorCode } from '@/lib/board';
import { boardMessages } from '@/locales/board';
import { commonMessages } from '@/locales/common';

/** Why a request failed. The countdown is apart from the alert, or it would be spoken each second. */
export function Problem({ failure, waitSeconds }: Partial<WriteStatus>): ReactElement | null {
  const t = useMessages(boardMessages);
  if (!failure) return null;
  return (
    <View className="px-1">
      <Text role="alert" aria-live="polite" variant="secondary" tone="danger">
        {t(`error.${failure}`)}
      </Text>
      {waitSeconds ? (
        <Text role="timer" variant="secondary" tone="soft">
          {t('countdown', { seconds: waitSeconds })}
        </Text>
      ) : null}
    </View>
  );
}

/** The button that starts a write, under the reason why the last one failed. */
export function WriteButton({
  status,
  ...button
}: ComponentProps<typeof Button> & { status: Partial<WriteStatus> }): ReactElement {
  return (
    <>
      <Problem {...status} />
      <Button {...button} busy={status.isBusy} disabled={Boolean(status.waitSeconds)} />
    </>
  );
}

interface ReadFailedProps {
  failure: BoardErrorCode;
  /** Says what is shown instead. */
  body?: string;
  isFetching?: boolean;
  refresh: () => unknown;
}

export function ReadFailed({ failure, body, isFetching, refresh }: ReadFailedProps): ReactElement {
  const t = useMessages(boardMessages);
  const common = useMessages(commonMessages);
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t(useOnline() ? 'loadFailed' : 'offline')}
      body={body ?? t(`error.${failure}`)}
      action={{ label: common('retry'), onPress: refresh, disabled: isFetching }}
    />
  );
}
