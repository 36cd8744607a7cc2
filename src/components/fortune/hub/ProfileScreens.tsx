import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, EmptyState, goBack, Screen } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { MOST_PROFILES } from '@/lib/fortune/profile';
import { fortuneMessages } from '@/locales/fortune';
import { SavedPeople } from '../SavedPeople';
import { ProfileForm } from './ProfileForm';

function ListIsFull(): ReactElement {
  const t = useMessages(fortuneMessages);
  return (
    <Screen title={t('add')}>
      <EmptyState
        glyph={t('full.glyph')}
        title={t('full.title', { most: MOST_PROFILES })}
        body={t('full.body')}
      >
        <Button label={t('full.action')} onPress={() => router.dismissTo('/fortune')} />
      </EmptyState>
    </Screen>
  );
}

/** Leads on to the new person's reading, unless another screen is waiting for them. */
export function NewProfileScreen({ thenBack }: { thenBack: boolean }): ReactElement {
  const [id] = useState(randomUUID);
  const onSaved = thenBack ? goBack : (): void => router.replace(`/profile/${id}`);
  return (
    <SavedPeople>
      {(_, everyone) =>
        everyone.filter((other) => other.id !== id).length < MOST_PROFILES ? (
          <ProfileForm id={id} onSaved={onSaved} />
        ) : (
          <ListIsFull />
        )
      }
    </SavedPeople>
  );
}

export function EditProfileScreen({ id }: { id: string }): ReactElement {
  return (
    <SavedPeople id={id}>
      {(saved) => <ProfileForm key={id} id={id} saved={saved} onSaved={goBack} />}
    </SavedPeople>
  );
}
