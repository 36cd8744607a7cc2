import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button, Divider, EmptyState, Field, RadioRow, Sheet } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import type { Language } from '@/lib/language';
import { CITIES, searchCities, type City } from '@/lib/weather';
import { weatherMessages } from '@/locales/weather';
import { useLanguage } from '@/providers/LanguageProvider';
import { chooseCity, weatherStore } from '@/stores/weather';

/** The chosen city first, and then Taiwan's for readers of Traditional Chinese. */
function likeliestFirst(chosen: string | null, language: Language): City[] {
  const nearby = language === 'zh-Hant' ? searchCities('Taiwan') : [];
  return [...new Set([...CITIES.filter(({ id }) => id === chosen), ...nearby, ...CITIES])];
}

export function CitySheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useMessages(weatherMessages);
  const language = useLanguage();
  const { cityId } = useSaved(weatherStore).value;
  const [query, setQuery] = useState('');
  const cities = useMemo(
    () => (query.trim() ? searchCities(query) : likeliestFirst(cityId, language)),
    [query, cityId, language],
  );

  function choose(id: string | null): void {
    chooseCity(id);
    onClose();
  }

  return (
    <Sheet
      title={t('choose')}
      scroll={false}
      onClose={onClose}
      footer={
        cityId && !query && <Button kind="quiet" label={t('clear')} onPress={() => choose(null)} />
      }
    >
      <View className="px-4 pb-2">
        <Field
          label={t('search')}
          placeholder={t('example')}
          value={query}
          onChangeText={setQuery}
          inputMode="search"
          autoCorrect={false}
          autoCapitalize="none"
        />
      </View>
      <FlatList
        data={cities}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <RadioRow
            label={item.name[language]}
            value={item.province[language]}
            on={item.id === cityId}
            onPress={() => choose(item.id)}
          />
        )}
        ListEmptyComponent={
          <View className="px-4">
            <EmptyState glyph="城" title={t('noMatch')} body={t('noMatchBody')}>
              <Button kind="quiet" label={t('showAll')} onPress={() => setQuery('')} />
            </EmptyState>
          </View>
        }
      />
    </Sheet>
  );
}
