import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { springMoment } from '@/components/profiles/birthWording';
import { Banner, Button, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { Birth } from '@/lib/fortune/profile';
import { isNearSpring, possibleSpringYears } from '@/lib/fortune/springYear';
import { trigramOfYear } from '@/lib/fortune/trigram';
import type { BirthSearch } from '@/lib/search';
import { birthMessages } from '@/locales/birth';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { searchMessages } from '@/locales/search';

interface Props {
  search: BirthSearch;
  /** With an id if it is a profile's. */
  birth: Birth & { id?: string };
}

function CompassButtons({ birth }: Pick<Props, 'birth'>): ReactElement[] {
  const t = useMessages(searchMessages);
  const names = useMessages(fortuneNamesMessages);
  const trigrams = possibleSpringYears(birth).map((year) => trigramOfYear(year, birth.sex));
  const certain = trigrams.length === 1;
  return trigrams.map((trigram) => {
    const name = names('lifeTrigram', { trigram: names(`trigram.${trigram}`) });
    const whose = certain && birth.id ? { profile: birth.id } : { trigram };
    return (
      <Button
        key={trigram}
        kind={certain ? 'solid' : 'quiet'}
        icon="compass-outline"
        label={t('birth.compass', { trigram: name })}
        onPress={() =>
          router.navigate({ pathname: '/compass', params: { mode: 'trigram', ...whose } })
        }
      />
    );
  });
}

/** What follows a table by birth. */
export function BirthNotes({ search, birth }: Props): ReactElement {
  const t = useMessages(searchMessages);
  const born = useMessages(birthMessages);
  const w = useWording();
  return (
    <>
      {search.rows === 'stars' ? (
        <Text variant="secondary" tone="soft" className="px-2">
          {t('birth.desk')}
        </Text>
      ) : (
        <CompassButtons birth={birth} />
      )}
      {isNearSpring(birth.birthSolar) && (
        <Banner
          icon="leaf-outline"
          title={born('spring.title')}
          body={born('spring.body', springMoment(birth, w))}
        />
      )}
    </>
  );
}
