import { addDays } from '@/lib/calendar';
import { SEXES, type BirthProfile } from '@/lib/fortune/profile';
import { range } from '@/lib/numbers';
import { EVERYTHING_ON } from './reminderSamples';

/** Ids are `p0`, `p1`, ... and birth dates are spread over 90 years. */
export function createProfiles(profileCount: number): BirthProfile[] {
  return range(0, profileCount).map((index) => ({
    id: `p${index}`,
    label: `家人${index}號`,
    birthSolar: addDays('1930-03-01', (index * 7919) % 33_000),
    hourBranch: index % 12,
    sex: SEXES[index % 2],
    createdAt: '2026-01-01T00:00:00Z',
  }));
}

/** Stored values for `openApp`. A `scale` of 10 reaches the limits on profiles and custom dates. */
export function createFamilyStores(scale: number): Record<string, unknown> {
  const profiles = createProfiles(5 * scale);
  return {
    profiles: { profiles },
    reminders: { ...EVERYTHING_ON, custom: EVERYTHING_ON.custom.slice(0, 2 * scale) },
    weather: { cityId: 'tw-taipei', reading: null },
    finder: {
      purpose: '嫁娶',
      period: 36 * scale,
      weekendsOnly: false,
      order: 'date',
      members: profiles.map(({ id }) => ({ id, role: 'family' })),
      shortlist: [],
    },
  };
}
