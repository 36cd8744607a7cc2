import { isLateZi, MOST_PROFILES, type BirthProfile } from '../fortune/profile';

export interface AddedProfile {
  profile: BirthProfile;
  /** The device's profile that had the same id but different details. Both are kept. */
  conflictsWith?: BirthProfile;
}

interface ProfileMerge {
  profiles: BirthProfile[];
  added: AddedProfile[];
  /** Not added, because the result would exceed `MOST_PROFILES`. */
  skipped: BirthProfile[];
  /** From an id in `incoming` to the same person's id in `profiles`. */
  mergedIds: Map<string, string>;
}

function hasSameDetails(a: BirthProfile, b: BirthProfile): boolean {
  return (
    a.label === b.label &&
    a.birthSolar === b.birthSolar &&
    a.hourBranch === b.hourBranch &&
    isLateZi(a) === isLateZi(b) &&
    a.sex === b.sex
  );
}

/** Profiles have no modification time, so an id conflict cannot be resolved by keeping the newer. */
export function mergeProfiles(
  current: BirthProfile[],
  incoming: BirthProfile[],
  createId: () => string,
): ProfileMerge {
  const profiles = [...current];
  const added: AddedProfile[] = [];
  const skipped: BirthProfile[] = [];
  const mergedIds = new Map<string, string>();

  for (const candidate of incoming) {
    const hasSameId = ({ id }: BirthProfile): boolean => id === candidate.id;
    const duplicates = current.filter((profile) => hasSameDetails(profile, candidate));
    if (duplicates.length > 0) {
      mergedIds.set(candidate.id, (duplicates.find(hasSameId) ?? duplicates[0]).id);
    } else if (profiles.length >= MOST_PROFILES) {
      skipped.push(candidate);
    } else {
      const profile = profiles.some(hasSameId) ? { ...candidate, id: createId() } : candidate;
      profiles.push(profile);
      added.push({ profile, conflictsWith: current.find(hasSameId) });
      mergedIds.set(candidate.id, profile.id);
    }
  }
  return { profiles, added, skipped, mergedIds };
}
