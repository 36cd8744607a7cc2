import type { ReactElement } from 'react';
import { BadLink } from '@/components/shell/BadLink';
import { Screen, Skeleton } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import type { BirthProfile } from '@/lib/fortune/profile';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { profilesStore } from '@/stores/profiles';

interface Props {
  /** The person whom a link names. */
  id?: string;
  /** `reader` is that person, or else the first one saved. */
  children: (
    reader: BirthProfile | undefined,
    everyone: BirthProfile[],
  ) => ReactElement | undefined;
}

/** Holds a screen back until the saved people have been read. */
export function SavedPeople({ id, children }: Props): ReactElement | undefined {
  const t = useMessages(fortuneNamesMessages);
  const { status, value } = useSaved(profilesStore);
  if (status === 'loading') {
    return (
      <Screen title={null}>
        <Skeleton />
      </Screen>
    );
  }
  const reader = value.profiles.find((profile) => !id || profile.id === id);
  return id && !reader ? (
    <BadLink reason={t('missingProfile')} />
  ) : (
    children(reader, value.profiles)
  );
}
