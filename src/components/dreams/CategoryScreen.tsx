import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Footnote, Screen, usePageStyle } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { browseDreams, type DreamCategory } from '@/lib/dreams';
import { commonMessages } from '@/locales/common';
import { dreamsMessages } from '@/locales/dreams';
import { useLanguage } from '@/providers/LanguageProvider';
import { DreamCard } from './DreamCard';

const CARDS_IN_VIEW = 6;

export function CategoryScreen({ category }: { category: DreamCategory }): ReactElement {
  const t = useMessages(dreamsMessages);
  const common = useMessages(commonMessages);
  const entries = browseDreams(category, useLanguage());
  const page = usePageStyle();
  return (
    <Screen title={t(`category.${category}.name`)} scroll={false}>
      <FlatList
        tabIndex={0}
        data={entries}
        initialNumToRender={CARDS_IN_VIEW}
        keyExtractor={(entry) => String(entry.id)}
        renderItem={({ item }) => <DreamCard entry={item} />}
        ListFooterComponent={<Footnote>{common('folkCustom')}</Footnote>}
        contentContainerStyle={[page, { gap: 8 }]}
      />
    </Screen>
  );
}
