import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Select } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { IsoDate } from '@/lib/calendar';
import {
  choicesFor,
  takesPurpose,
  type FilterName,
  type Narrowing,
  type RangeSearch,
} from '@/lib/search';
import { searchMessages } from '@/locales/search';
import { PurposeCell } from '../PurposeCell';
import { QueryRow } from '../QueryCell';
import { valueWords } from './valueWords';

interface Props {
  from: IsoDate;
  narrowing: Narrowing;
  onChange: (narrowing: Narrowing) => void;
}

const MENU_WIDTH = { en: 150, chinese: 88 };

function FilterMenu({
  name,
  from,
  narrowing,
  onChange,
}: Props & { name: FilterName }): ReactElement {
  const t = useMessages(searchMessages);
  const w = useWording();
  const { scale } = useLayout();
  const chosen = narrowing[name];
  const options = useMemo(() => {
    // What was chosen for other dates stays in the menu.
    const values = new Set([...choicesFor(name, from), ...(chosen ? [chosen] : [])]);
    return [...values].map((value) => ({ value, label: valueWords(name, value, w) }));
  }, [name, from, chosen, w]);
  return (
    <View
      className="shrink grow"
      style={{ flexBasis: MENU_WIDTH[w.language === 'en' ? 'en' : 'chinese'] * scale }}
    >
      <Select
        label={t(`column.${name}`)}
        options={[{ value: '', label: t('any') }, ...options]}
        value={chosen ?? ''}
        onChange={(value) => onChange({ ...narrowing, [name]: value || undefined })}
      />
    </View>
  );
}

export function Filters({ search, ...props }: Props & { search: RangeSearch }): ReactElement {
  const t = useMessages(searchMessages);
  const { narrowing, onChange } = props;
  const { filters, required } = search;
  if (filters.every(takesPurpose)) {
    return (
      <QueryRow>
        {filters.map((name) => (
          <PurposeCell
            key={name}
            label={t(`column.${name}`)}
            purpose={narrowing[name]}
            onChange={(purpose) => onChange({ ...narrowing, [name]: purpose })}
            onClear={
              required?.[name] ? undefined : () => onChange({ ...narrowing, [name]: undefined })
            }
          />
        ))}
      </QueryRow>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-line p-3">
      {filters.map((name) => (
        <FilterMenu key={name} name={name} {...props} />
      ))}
    </View>
  );
}
