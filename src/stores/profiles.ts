import * as z from 'zod/mini';
import { birthProfileSchema, type BirthProfile } from '@/lib/fortune/profile';
import { createSavedStore } from './savedStore';

export const profilesStore = createSavedStore<{ profiles: BirthProfile[] }>('profiles', {
  version: 1,
  schema: z.object({ profiles: z.array(birthProfileSchema) }),
  initial: { profiles: [] },
});

/** Replaces the person who has this id, or else adds them at the end. */
export function saveProfile(profile: BirthProfile): Promise<boolean> {
  return profilesStore.update(({ profiles }) => ({
    profiles: profiles.some(({ id }) => id === profile.id)
      ? profiles.map((saved) => (saved.id === profile.id ? profile : saved))
      : [...profiles, profile],
  }));
}

export function deleteProfile(id: string): Promise<boolean> {
  return profilesStore.update(({ profiles }) => ({
    profiles: profiles.filter((saved) => saved.id !== id),
  }));
}
