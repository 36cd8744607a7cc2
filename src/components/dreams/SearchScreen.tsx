import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type ScrollView, type TextInput } from 'react-native';
import { Field, Footnote, IconButton, Screen, Section } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { usePreload } from '@/hooks/usePreload';
import { loadSearchIndex, MAX_QUERY_LENGTH, searchDreams } from '@/lib/dreams';
import { attempt } from '@/lib/errors';
import { commonMessages } from '@/locales/common';
import { dreamsMessages } from '@/locales/dreams';
import { useLanguage } from '@/providers/LanguageProvider';
import { CategoryGrid } from './CategoryGrid';
import { Results } from './Results';
import { Suggestions } from './Suggestions';

async function preloadSearchIndex(): Promise<boolean> {
  loadSearchIndex();
  return true;
}

const PRELOADERS = [preloadSearchIndex];

export function SearchScreen(): ReactElement {
  const t = useMessages(dreamsMessages);
  const common = useMessages(commonMessages);
  const language = useLanguage();
  const field = useRef<TextInput>(null);
  const scroller = useRef<ScrollView>(null);
  const [query, setQuery] = useState('');
  const isBlank = query.trim() === '';
  const { value: entries, error } = attempt(() => (isBlank ? [] : searchDreams(query, language)));
  usePreload(PRELOADERS);

  function pick(suggestion: string): void {
    setQuery(suggestion);
    Keyboard.dismiss();
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  function clear(): void {
    setQuery('');
    field.current?.focus();
  }

  return (
    <Screen title={t('title')} scrollRef={scroller}>
      <Field
        ref={field}
        label={t('label')}
        placeholder={t('placeholder')}
        hint={isBlank ? t('hint') : undefined}
        error={error && t('tooLong', { max: MAX_QUERY_LENGTH })}
        value={query}
        onChangeText={setQuery}
        enterKeyHint="search"
        autoComplete="off"
        end={query ? <IconButton icon="close" label={t('clear')} onPress={clear} /> : null}
      />
      {isBlank ? (
        <>
          <Section title={t('common')}>
            <Suggestions onPick={pick} />
          </Section>
          <Section title={t('browse')}>
            <CategoryGrid />
          </Section>
        </>
      ) : (
        entries && <Results entries={entries} onPick={pick} />
      )}
      <Footnote>{common('folkCustom')}</Footnote>
    </Screen>
  );
}
