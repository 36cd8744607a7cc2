import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { addMember } from '@/stores/finder';
import { profilesStore } from '@/stores/profiles';

function getProfileIds(): string[] {
  return profilesStore.getState().value.profiles.map(({ id }) => id);
}

/** Returns a function that opens the birth form. A profile saved there becomes a finder member. */
export function useNewMemberForm(): () => void {
  const idsBeforeForm = useRef<string[]>(undefined);

  useFocusEffect(
    useCallback(() => {
      const previousIds = idsBeforeForm.current;
      idsBeforeForm.current = undefined;
      if (!previousIds) return;
      for (const id of getProfileIds()) {
        if (!previousIds.includes(id)) addMember({ id, role: 'family' });
      }
    }, []),
  );

  return () => {
    idsBeforeForm.current = getProfileIds();
    router.navigate('/profile/new?then=back');
  };
}
