import type { ReactElement } from 'react';
import { BadLink } from '@/components/shell/BadLink';
import { Pending, Screen, Skeleton } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useReadingChoices, useReadingLoaded } from '@/hooks/useReading';
import { useSutra } from '@/hooks/useSutra';
import type { Script, ShelfEntry, Typeface } from '@/lib/sutras';
import { sutrasMessages } from '@/locales/sutras';
import { shelf } from '@/services/sutras';
import { MissingTexts } from './MissingTexts';
import { Reader } from './Reader';

interface Props {
  entry: ShelfEntry;
  typefaces: Record<Script, Typeface>;
}

function ReaderLoader({ entry, typefaces }: Props): ReactElement {
  const t = useMessages(sutrasMessages);
  const { script } = useReadingChoices();
  const { value: sutra, ...pending } = useSutra(entry, script, typefaces[script]);
  if (sutra) return <Reader entry={entry} sutra={sutra} typeface={typefaces[script]} />;
  return (
    <Screen title={t(`texts.${entry.id}.name`)}>
      <Pending {...pending} />
    </Screen>
  );
}

export function ReaderScreen({ id }: { id: string }): ReactElement {
  const t = useMessages(sutrasMessages);
  const isLoaded = useReadingLoaded();
  if (shelf.shortfall) return <MissingTexts shortfall={shelf.shortfall} />;

  const entry = shelf.entries.find((each) => each.id === id);
  if (!entry) return <BadLink reason={t('unknown')} />;
  if (isLoaded) return <ReaderLoader key={id} entry={entry} typefaces={shelf.typefaces} />;
  return (
    <Screen title={t(`texts.${entry.id}.name`)}>
      <Skeleton />
    </Screen>
  );
}
