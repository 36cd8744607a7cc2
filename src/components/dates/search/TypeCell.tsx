import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, Section, Sheet } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { CATALOGUE, SEARCH_NAMES, type SearchName } from '@/lib/search';
import { searchMessages } from '@/locales/search';
import { QueryCell } from '../QueryCell';

const KINDS = ['range', 'birth', 'page'] as const;

export function TypeCell({
  name,
  onChange,
}: {
  name: SearchName;
  onChange: (name: SearchName) => void;
}): ReactElement {
  const t = useMessages(searchMessages);
  const [open, setOpen] = useState(false);

  function choose(chosen: SearchName): void {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <QueryCell
        label={t('type')}
        value={t(`name.${name}`)}
        tone="accent"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('type')} onClose={() => setOpen(false)}>
          {KINDS.map((kind) => (
            <Section key={kind} title={t(`by.${kind}`)}>
              <View className="flex-row flex-wrap gap-2">
                {SEARCH_NAMES.filter((each) => CATALOGUE[each].by === kind).map((each) => (
                  <Chip
                    key={each}
                    role={kind === 'page' ? 'button' : 'radio'}
                    className="min-w-28"
                    label={t(`name.${each}`)}
                    on={each === name}
                    onPress={() => choose(each)}
                  />
                ))}
              </View>
            </Section>
          ))}
        </Sheet>
      )}
    </>
  );
}
