import { createElement, type ComponentType, type ReactElement } from 'react';
import { Button, goBack, Pending, Screen } from '@/components/ui';
import { lazy, useLazy } from '@/hooks/useLazy';
import { useMessages } from '@/hooks/useMessages';
import { boardLinksMessages } from '@/locales/boardLinks';
import { commonMessages } from '@/locales/common';
import { useServices } from '@/providers/ServicesProvider';
import { BoardNotice } from './BoardNotice';

type Screens = typeof import('./screens');

// One chunk for them all: what two chunks share would move into the start-up script.
const screens = lazy(async (): Promise<Screens> => {
  const loaded = await import('./screens');
  await loaded.loadSaved();
  return loaded;
});

/** Loads the screens and the cached page. Firebase is a separate chunk, which this does not load. */
export const preloadBoardScreens = screens.getState().load;

function NotSetUp(): ReactElement {
  const t = useMessages(boardLinksMessages);
  const common = useMessages(commonMessages);
  return (
    <Screen title={t('title')}>
      <BoardNotice title={t('notSetUp.title')} body={t('notSetUp.body')}>
        <Button kind="quiet" label={common('close')} onPress={goBack} />
      </BoardNotice>
    </Screen>
  );
}

/** A screen of the board or the account, shown once there is a project and its code has come. */
export function boardScreen<Props extends object>(
  choose: (all: Screens) => ComponentType<Props>,
): ComponentType<Props> {
  function Loaded(props: Props): ReactElement {
    const { value: all, ...pending } = useLazy(screens);
    if (!all) {
      return (
        <Screen title={null}>
          <Pending {...pending} />
        </Screen>
      );
    }
    return <all.Session>{createElement(choose(all), props)}</all.Session>;
  }
  return function BoardScreen(props: Props): ReactElement {
    return useServices().board ? <Loaded {...props} /> : <NotSetUp />;
  };
}
