import { useState, type ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { cityById } from '@/lib/weather';
import { weatherMessages } from '@/locales/weather';
import { useLanguage } from '@/providers/LanguageProvider';
import { weatherStore } from '@/stores/weather';
import { CitySheet } from './CitySheet';

export function CityRow(): ReactElement {
  const t = useMessages(weatherMessages);
  const language = useLanguage();
  const city = cityById(useSaved(weatherStore).value.cityId);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="partly-sunny-outline"
        label={t('city')}
        value={city?.name[language] ?? t('notChosen')}
        onPress={() => setChoosing(true)}
      />
      {choosing && <CitySheet onClose={() => setChoosing(false)} />}
    </>
  );
}
