import { useMemo } from 'react';
import type { DayRecord } from '@/lib/almanac';
import { signOfBirth, type BirthProfile } from '@/lib/fortune/profile';
import { profilesStore } from '@/stores/profiles';
import { useSaved } from './useSaved';

/** The saved people whose sign a day clashes with. */
export function useClashedPeople({ clashZodiac }: DayRecord): BirthProfile[] {
  const { profiles } = useSaved(profilesStore).value;
  return useMemo(
    () => profiles.filter((profile) => signOfBirth(profile) === clashZodiac),
    [profiles, clashZodiac],
  );
}
