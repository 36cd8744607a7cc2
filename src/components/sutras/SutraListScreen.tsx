import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, Footnote, ListRow, Screen, Segmented, Skeleton } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useLastRead, useReadingChoices, useReadingLoaded } from '@/hooks/useReading';
import { useSutraPreload } from '@/hooks/useSutra';
import { scriptFor, SCRIPTS } from '@/lib/sutras';
import { sutrasMessages } from '@/locales/sutras';
import { useLanguage } from '@/providers/LanguageProvider';
import { shelf } from '@/services/sutras';
import { changeReading } from '@/stores/reading';
import { MissingTexts } from './MissingTexts';
import { SutraRow } from './SutraRow';

function ScriptChoice(): ReactElement {
  const t = useMessages(sutrasMessages);
  const usual = scriptFor(useLanguage());
  return (
    <Segmented
      label={t('list.script')}
      options={SCRIPTS.map((value) => ({ value, label: t(`script.${value}`) }))}
      value={useReadingChoices().script}
      onChange={(script) => changeReading({ script: script === usual ? null : script })}
    />
  );
}

export function SutraListScreen(): ReactElement {
  const t = useMessages(sutrasMessages);
  const isLoaded = useReadingLoaded();
  const last = useLastRead();
  useSutraPreload(useReadingChoices().script);

  if (shelf.shortfall) return <MissingTexts shortfall={shelf.shortfall} />;
  return (
    <Screen title={t('title')} actions={<ScriptChoice />}>
      {last && (
        <Card>
          <ListRow
            icon="bookmark"
            label={t('list.continue')}
            value={t(`texts.${last}.name`)}
            onPress={() => router.navigate(`/sutras/${last}`)}
          />
        </Card>
      )}
      {isLoaded ? (
        shelf.entries.map((entry) => <SutraRow key={entry.id} entry={entry} />)
      ) : (
        <Skeleton cards={5} />
      )}
      <Footnote>{t('list.note')}</Footnote>
    </Screen>
  );
}
