import { memo, type ComponentType, type ReactElement } from 'react';
import { lazy, useLazy, type Loader } from '@/hooks/useLazy';
import { useMessages } from '@/hooks/useMessages';
import { commonMessages } from '@/locales/common';
import { Banner } from './Banner';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

/** Stands in for what `useLazy` has not delivered: a skeleton, or the failure and a retry. */
export function Pending({ failed, load }: { failed: boolean; load: () => void }): ReactElement {
  const t = useMessages(commonMessages);
  if (!failed) return <Skeleton />;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('loadFailed.title')}
      body={t('loadFailed.body')}
      action={{ label: t('retry'), onPress: load }}
    />
  );
}

/** A screen whose code and texts stay out of the start-up script. */
export function lazyScreen<Props extends object>(
  fetchScreen: () => Promise<ComponentType<Props>>,
  { tab = false } = {},
): ComponentType<Props> & { preload: Loader } {
  const source = lazy(fetchScreen);
  function LazyScreen(props: Props): ReactElement {
    const { value: Loaded, ...pending } = useLazy(source);
    if (Loaded) return <Loaded {...props} />;
    return (
      <Screen title={null} tab={tab} dial={false}>
        <Pending {...pending} />
      </Screen>
    );
  }
  // The router renders a mounted route again on each navigation to it.
  return Object.assign(memo(LazyScreen), { preload: source.getState().load });
}
