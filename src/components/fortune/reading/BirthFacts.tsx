import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, Section, Tag } from '@/components/ui';
import { useLunarYear } from '@/hooks/useLunarYear';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { yearPillar } from '@/lib/calendar';
import { standingOf, type ProfileResult } from '@/lib/fortune';
import { nominalAge, type BirthProfile } from '@/lib/fortune/profile';
import { isOffence } from '@/lib/fortune/relations';
import { readingMessages } from '@/locales/reading';
import { WhyButton } from '../WhyButton';
import { taiSuiVerdict } from '../zodiac/zodiacWording';
import { explainBirth } from './explanations';

interface Props {
  profile: BirthProfile;
  result: ProfileResult;
}

export function BirthFacts({ profile, result: { lunarBirth, sign } }: Props): ReactElement {
  const t = useMessages(readingMessages);
  const w = useWording();
  const thisYear = useLunarYear();
  const title = t('birth.title');
  return (
    <Section
      title={title}
      aside={<WhyButton title={title} explain={() => explainBirth(profile, thisYear, w)} />}
    >
      <RowGroup>
        <ListRow
          label={t('birth.lunar')}
          value={t('birth.lunarValue', {
            year: w.pillar(yearPillar(lunarBirth.year), 'year'),
            date: w.lunarDate(lunarBirth),
          })}
        />
        <ListRow label={t('birth.sign')} value={w.names.sign[sign]} />
        <ListRow
          label={t('birth.age')}
          value={t('birth.ageValue', { age: nominalAge(profile, thisYear) })}
        />
        {(['thisYear', 'nextYear'] as const).map((which, ahead) => {
          const year = thisYear + ahead;
          const { pillar, relations } = standingOf(sign, yearPillar(year));
          return (
            <ListRow
              key={which}
              label={t(`birth.${which}`, { year, pillar: w.pillar(pillar) })}
              badge={
                <Tag
                  label={taiSuiVerdict(relations, w)}
                  tone={isOffence(relations[0]) ? 'caution' : 'jade'}
                />
              }
              onPress={() => router.navigate(`/zodiac?profile=${profile.id}&year=${year}`)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
