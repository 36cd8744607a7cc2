import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BoardNotice } from '@/components/board/BoardNotice';
import { BoardRows } from '@/components/board/BoardRows';
import { Avatar } from '@/components/board/Byline';
import { Banner, Button, Card, Screen, Section, Tag, Text } from '@/components/ui';
import { useMember } from '@/hooks/board/useMember';
import { useMessages } from '@/hooks/useMessages';
import { missingStep, type Member } from '@/lib/board';
import { accountMessages } from '@/locales/account';
import { boardLinksMessages } from '@/locales/boardLinks';
import { AccountRows } from './AccountRows';

function MemberCard({ member }: { member: Member }): ReactElement {
  const t = useMessages(accountMessages);
  const { uid, nickname, email, isModerator } = member;
  return (
    <Card className="flex-row items-center gap-4 p-4">
      <Avatar authorId={uid} authorNick={nickname ?? email} size={56} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading" face="system" className="max-w-full">
            {nickname}
          </Text>
          {isModerator && <Tag tone="accent" label={t('moderator')} />}
        </View>
        <Text variant="secondary" tone="soft">
          {email}
        </Text>
      </View>
    </Card>
  );
}

export function AccountScreen(): ReactElement {
  const t = useMessages(accountMessages);
  const links = useMessages(boardLinksMessages);
  const member = useMember();
  const step = missingStep(member);
  const [isDeleted, setIsDeleted] = useState(false);

  function signIn(): void {
    setIsDeleted(false);
    router.navigate('/sign-in');
  }

  return (
    <Screen title={links('account')}>
      {member ? (
        <MemberCard member={member} />
      ) : (
        <BoardNotice title={isDeleted ? t('delete.done') : links('signedOut')} body={t('purpose')}>
          <Button label={links('signIn')} onPress={signIn} />
        </BoardNotice>
      )}
      {step && step !== 'signIn' && (
        <Banner
          icon="alert-circle-outline"
          title={t(`unfinished.${step}`)}
          body={t('unfinished.body')}
          action={{ label: t('unfinished.action'), onPress: signIn }}
        />
      )}
      <Section title={links('title')}>
        <BoardRows />
      </Section>
      {member && (
        <Section title={t('accountGroup')}>
          <AccountRows uid={member.uid} onDeleted={() => setIsDeleted(true)} />
        </Section>
      )}
    </Screen>
  );
}
