import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner, COLUMN } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { commonMessages } from '@/locales/common';
import { dismissNotice, noticesStore, type Notice } from '@/stores/notices';
import { retryStorage } from '@/stores/savedStore';

function NoticeBanner({ notice }: { notice: Notice }): ReactElement {
  const t = useMessages(commonMessages);
  const dismiss = (): void => dismissNotice(notice.kind);
  if (notice.kind === 'push') {
    return (
      <Banner icon="notifications-outline" face="system" {...notice.message} onDismiss={dismiss} />
    );
  }
  if (notice.kind === 'updateReady') {
    return (
      <Banner
        icon="refresh-outline"
        title={t('notice.updateReady.title')}
        action={{ label: t('notice.updateReady.action'), onPress: notice.applyUpdate }}
        onDismiss={dismiss}
      />
    );
  }
  return (
    <Banner
      icon="alert-circle-outline"
      title={t(`notice.${notice.kind}.title`)}
      body={t(`notice.${notice.kind}.body`)}
      action={
        notice.kind === 'keptAside' ? undefined : { label: t('retry'), onPress: retryStorage }
      }
      onDismiss={dismiss}
    />
  );
}

export function Notices(): ReactElement {
  const { notices } = useStore(noticesStore);
  const { top } = useSafeAreaInsets();
  return (
    <View className={`${COLUMN} absolute gap-2 px-4`} style={{ top: top + 8 }}>
      {notices.map((notice) => (
        <NoticeBanner key={notice.kind} notice={notice} />
      ))}
    </View>
  );
}
