import { useMemo, useState } from 'react';
import type { IsoDate } from '@/lib/calendar';
import {
  findCandidates,
  getIncludedPeople,
  isNeverSuitable,
  rangeOf,
  type Candidate,
  type FinderQuery,
  type Period,
  type Purpose,
} from '@/lib/finder';
import { finderStore } from '@/stores/finder';
import { profilesStore } from '@/stores/profiles';
import { useToday } from './useNow';
import { useSaved } from './useSaved';

export interface Finder {
  /** False until the saved choices and profiles have been read. */
  ready: boolean;
  query: FinderQuery;
  period: Period;
  candidates: Candidate[];
  shortlisted: ReadonlySet<IsoDate>;
  /** Lists the days that merely do not forbid the purpose, or goes back to its usual days. */
  showUnforbidden: (on: boolean) => void;
}

export function useFinder(): Finder {
  const today = useToday();
  const choices = useSaved(finderStore);
  const saved = useSaved(profilesStore);
  const { purpose, period, weekendsOnly, order, members, shortlist } = choices.value;
  const { profiles } = saved.value;
  const [loosened, setLoosened] = useState<Purpose>();
  if (loosened && loosened !== purpose) setLoosened(undefined);

  const query = useMemo((): FinderQuery => {
    const usual = isNeverSuitable(purpose) ? 'avoid' : 'suitable';
    return {
      ...rangeOf(period, today),
      purpose,
      listing: loosened === purpose ? 'unforbidden' : usual,
      people: getIncludedPeople(members, profiles),
      weekendsOnly,
      order,
    };
  }, [purpose, period, today, loosened, members, profiles, weekendsOnly, order]);

  return {
    ready: choices.status !== 'loading' && saved.status !== 'loading',
    query,
    period,
    candidates: useMemo(() => findCandidates(query), [query]),
    shortlisted: new Set(
      shortlist.filter((kept) => kept.purpose === purpose).map(({ date }) => date),
    ),
    showUnforbidden: (on) => setLoosened(on ? purpose : undefined),
  };
}
