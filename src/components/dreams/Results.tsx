import type { ReactElement } from 'react';
import { EmptyState, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import type { DreamEntry } from '@/lib/dreams';
import { dreamsMessages } from '@/locales/dreams';
import { DreamCard } from './DreamCard';
import { Suggestions } from './Suggestions';

interface Props {
  entries: DreamEntry[];
  onPick: (query: string) => void;
}

export function Results({ entries, onPick }: Props): ReactElement {
  const t = useMessages(dreamsMessages);
  if (entries.length === 0) {
    return (
      <EmptyState glyph={t('empty.glyph')} title={t('empty.title')} body={t('empty.body')}>
        <Suggestions onPick={onPick} centred />
      </EmptyState>
    );
  }
  return (
    <>
      <Text aria-live="polite" variant="label" tone="faint" bold className="px-1 pt-2">
        {t('found', { count: entries.length })}
      </Text>
      {entries.map((entry) => (
        <DreamCard key={entry.id} entry={entry} />
      ))}
    </>
  );
}
