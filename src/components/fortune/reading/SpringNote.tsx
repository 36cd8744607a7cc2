import type { ReactElement } from 'react';
import { View } from 'react-native';
import { springMoment } from '@/components/profiles/birthWording';
import { SpringHint } from '@/components/profiles/SpringHint';
import { Banner, Chip } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { possibleSpringYears } from '@/lib/fortune/springYear';
import { trigramOfYear } from '@/lib/fortune/trigram';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { readingMessages } from '@/locales/reading';
import type { Shown } from './shown';

/** For a birth near 立春: its instant, and both readings where the hour cannot decide. */
export function SpringNote({
  profile,
  reading,
  onChoose,
}: Shown & { onChoose: (springYear: number) => void }): ReactElement {
  const t = useMessages(readingMessages);
  const names = useMessages(fortuneNamesMessages);
  const moment = springMoment(profile, useWording());
  const years = possibleSpringYears(profile);
  if (years.length === 1) return <SpringHint birthSolar={profile.birthSolar} />;
  return (
    <>
      <Banner
        icon="leaf-outline"
        title={t('twoReadings.title')}
        body={t('twoReadings.body', moment)}
      />
      <View
        role="radiogroup"
        aria-label={t('twoReadings.label')}
        className="flex-row flex-wrap gap-2"
      >
        {years.map((year, position) => (
          <Chip
            key={year}
            role="radio"
            className="grow"
            label={t(position === 0 ? 'twoReadings.before' : 'twoReadings.after', {
              ...moment,
              trigram: names(`trigram.${trigramOfYear(year, profile.sex)}`),
            })}
            on={year === reading.springYear}
            onPress={() => onChoose(year)}
          />
        ))}
      </View>
    </>
  );
}
