import { router } from 'expo-router';
import type { YearReading } from '@/lib/fortune';
import type { BirthProfile } from '@/lib/fortune/profile';
import { possibleSpringYears } from '@/lib/fortune/springYear';
import type { StarName } from '@/lib/fortune/stars';
import type { SectorName } from '@/lib/fortune/trigram';

/** A person, and the one of their possible readings that is on show. */
export interface Shown {
  profile: BirthProfile;
  reading: YearReading;
}

export function openCompass({ profile, reading }: Shown, target: SectorName | StarName): void {
  const choice = possibleSpringYears(profile).length > 1 && { trigram: reading.trigram };
  router.navigate({
    pathname: '/compass',
    params: { mode: 'trigram', profile: profile.id, target, ...choice },
  });
}
