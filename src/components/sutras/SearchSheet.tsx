import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Divider, EmptyState, Field, Sheet, Tap, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import {
  excerptOf,
  hanCharacters,
  indexAtOffset,
  percentRead,
  searchSutra,
  type Chapter,
  type Script,
  type Span,
  type Sutra,
} from '@/lib/sutras';
import { sutrasMessages } from '@/locales/sutras';

interface Props {
  sutra: Sutra;
  script: Script;
  chapters: Chapter[];
  query: string;
  onQuery: (query: string) => void;
  onChoose: (match: Span) => void;
  onClose: () => void;
}

export function SearchSheet({ sutra, script, chapters, query, ...on }: Props): ReactElement {
  const t = useMessages(sutrasMessages);
  const text = sutra.body[script];
  const matches = useMemo(() => searchSutra(sutra, query), [sutra, query]);
  const isChinese = hanCharacters(query).length > 0;

  function renderMatch({ item }: { item: Span }): ReactElement {
    const { before, match, after } = excerptOf(text, item);
    const chapter = chapters.at(indexAtOffset(chapters, item.start));
    return (
      <Tap onPress={() => on.onChoose(item)} className="min-h-row justify-center px-1 py-2">
        <Text face="system">
          {before}
          <Text face="system" bold tone="accent">
            {match}
          </Text>
          {after}
        </Text>
        <Text variant="label" tone="faint">
          {chapter && `${chapter.title} · `}
          {`${percentRead(item.start, text.length)}%`}
        </Text>
      </Tap>
    );
  }

  return (
    <Sheet title={t('search.title')} onClose={on.onClose} scroll={false}>
      <View className="px-4 pb-2">
        <Field
          autoFocus
          autoCapitalize="none"
          returnKeyType="search"
          label={t('search.label')}
          // Not an error: a Chinese keyboard shows letters until a character is picked.
          hint={t(isChinese || !query.trim() ? 'search.hint' : 'search.notChinese')}
          aside={matches.length > 0 ? t('search.found', { count: matches.length }) : undefined}
          value={query}
          onChangeText={on.onQuery}
        />
      </View>
      <FlatList
        key={query}
        data={matches}
        renderItem={renderMatch}
        keyExtractor={({ start }) => String(start)}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pb-4"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          isChinese ? (
            <EmptyState
              glyph={t('search.glyph')}
              title={t('search.none')}
              body={t('search.noneBody')}
            />
          ) : null
        }
      />
    </Sheet>
  );
}
