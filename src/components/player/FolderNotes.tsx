import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, COLUMN, Footnote } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { openingTrack } from '@/lib/player';
import { commonMessages } from '@/locales/common';
import { playerMessages } from '@/locales/player';
import { dismissSkipped, libraryStore, readFolder } from '@/stores/player/library';
import { PICKS_FILES } from './place';

const MOST_NAMED = 3;

function useFileNames(kind: 'skipped' | 'others'): { count: number; names: string } {
  const t = useMessages(playerMessages);
  const all = useStore(libraryStore, (library) => library[kind]);
  const names = all.slice(0, MOST_NAMED).join(t('names.separator'));
  const more = all.length - MOST_NAMED;
  return { count: all.length, names: more > 0 ? t('names.more', { names, more }) : names };
}

/** Stays above the list, so it is seen however far that has been scrolled. */
export function FolderAlert(): ReactElement | null {
  const t = useMessages(playerMessages);
  const common = useMessages(commonMessages);
  const { count, names } = useFileNames('skipped');
  const unread = useStore(libraryStore, ({ status }) => status === 'failed');
  const nonePlays = useStore(libraryStore, (library) => !openingTrack(library, null));
  if (!unread && count === 0) return null;
  return (
    <View className={`${COLUMN} max-h-[30%] px-4 pb-2`}>
      <ScrollView>
        {unread ? (
          <Banner
            icon="folder-outline"
            title={t('failed.title')}
            body={t('failed.body')}
            action={{ label: common('retry'), onPress: readFolder }}
          />
        ) : (
          <Banner
            icon="alert-circle-outline"
            face="system"
            title={nonePlays ? t('skipped.all') : t('skipped.title', { count })}
            body={t('skipped.body', { names })}
            onDismiss={dismissSkipped}
          />
        )}
      </ScrollView>
    </View>
  );
}

export function FolderFootnotes(): ReactElement {
  const t = useMessages(playerMessages);
  const { count, names } = useFileNames('others');
  return (
    <View className="pt-1">
      {count > 0 && <Footnote>{t('others', { names })}</Footnote>}
      {PICKS_FILES && <Footnote>{t('pickedNote')}</Footnote>}
    </View>
  );
}
