import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Chip, ListRow } from '@/components/ui';
import { useMember } from '@/hooks/board/useMember';
import { useMessages } from '@/hooks/useMessages';
import { shortened } from '@/lib/board';
import { boardLinksMessages } from '@/locales/boardLinks';

const CHIP_LENGTH = 10;

/** For a header. */
export function AccountChip(): ReactElement {
  const t = useMessages(boardLinksMessages);
  const member = useMember();
  const name = member && shortened(member.nickname ?? t('unfinished'), CHIP_LENGTH);
  return (
    <Chip
      icon="person-circle-outline"
      className="shrink"
      face={name ? 'system' : undefined}
      label={name ?? t('signIn')}
      spokenAs={name ? t('accountOf', { name }) : undefined}
      onPress={() => router.navigate(member ? '/account' : '/sign-in')}
    />
  );
}

/** For a group of settings. */
export function AccountRow(): ReactElement {
  const t = useMessages(boardLinksMessages);
  const member = useMember();
  return (
    <ListRow
      icon="person-circle-outline"
      label={t('account')}
      value={member ? (member.nickname ?? t('unfinished')) : t('signedOut')}
      onPress={() => router.navigate('/account')}
    />
  );
}
