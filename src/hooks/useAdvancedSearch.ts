import { useMemo, useState } from 'react';
import type { DateRange } from '@/lib/almanac';
import { rangeOf, USUAL_DAYS, type Period } from '@/lib/finder';
import type { Birth, BirthProfile } from '@/lib/fortune/profile';
import { CATALOGUE, type Narrowing, type SearchName } from '@/lib/search';
import { profilesStore } from '@/stores/profiles';
import { useToday } from './useNow';
import { useSaved } from './useSaved';

export interface AdvancedSearch {
  name: SearchName;
  period: Period;
  range: DateRange;
  narrowing: Narrowing;
  profiles: BirthProfile[];
  profile?: BirthProfile;
  /** The chosen profile's, or else the one that was typed. */
  birth?: Birth;
  setName: (name: SearchName) => void;
  setPeriod: (period: Period) => void;
  setNarrowing: (narrowing: Narrowing) => void;
  /** Null chooses the typed birth. */
  chooseProfile: (id: string | null) => void;
  typeBirth: (birth?: Birth) => void;
}

/** The query of the advanced search. Dates and the birth carry over from one kind to the next. */
export function useAdvancedSearch(): AdvancedSearch {
  const today = useToday();
  const { profiles } = useSaved(profilesStore).value;
  const [name, setName] = useState<SearchName>('lunar');
  const [period, setPeriod] = useState<Period>(USUAL_DAYS);
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const [profileId, chooseProfile] = useState<string | null>();
  const [typed, typeBirth] = useState<Birth>();
  const profile =
    profileId === null ? undefined : (profiles.find(({ id }) => id === profileId) ?? profiles[0]);

  return {
    name,
    period,
    range: useMemo(() => rangeOf(period, today), [period, today]),
    narrowing,
    profiles,
    profile,
    birth: profile ?? typed,
    setName: (next) => {
      if (next === name) return;
      const search = CATALOGUE[next];
      setName(next);
      setNarrowing({ ...(search.by === 'range' && search.required) });
    },
    setPeriod,
    setNarrowing,
    chooseProfile,
    typeBirth,
  };
}
