import { useState, type ReactElement } from 'react';
import { Footnote, ListRow, RowGroup, Section, Sheet, Text } from '@/components/ui';
import { MIT_NOTICE, SUTRA_CREDITS } from '@/data/sutraCredits';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { sutrasMessages } from '@/locales/sutras';

const COPYRIGHTS = SUTRA_CREDITS.flatMap(({ copyright }) => copyright ?? []).join('\n');

export function SutraCredits(): ReactElement {
  const t = useMessages(sutrasMessages);
  const wording = useWording();
  const [showsLicence, setShowsLicence] = useState(false);
  return (
    <Section title={t('credits.title')}>
      <RowGroup>
        {SUTRA_CREDITS.map(({ sutras, source, terms, copyright }) => (
          <ListRow
            key={source}
            label={wording.list(sutras.map((id) => t(`texts.${id}.name`)))}
            detail={[source, copyright, t(`credits.${terms}`)].filter(Boolean).join('\n')}
          />
        ))}
        <ListRow label={t('credits.mit')} onPress={() => setShowsLicence(true)} />
      </RowGroup>
      <Footnote>{t('list.note')}</Footnote>
      {showsLicence && (
        <Sheet title={t('credits.mit')} onClose={() => setShowsLicence(false)}>
          {[COPYRIGHTS, ...MIT_NOTICE].map((paragraph) => (
            <Text key={paragraph} variant="secondary" tone="soft">
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </Section>
  );
}
