import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Segmented, Sheet, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { categoryOfPurpose, ROLES, type FinderQuery } from '@/lib/finder';
import { commonMessages } from '@/locales/common';
import { datesMessages } from '@/locales/dates';
import { updateMember } from '@/stores/finder';
import { personLabel } from './reasonWords';

export function RolesSheet({
  query,
  onClose,
}: {
  query: FinderQuery;
  onClose: () => void;
}): ReactElement {
  const t = useMessages(datesMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const hasBride = categoryOfPurpose(query.purpose) === 'marriage';
  const options = ROLES.filter((role) => hasBride || role !== 'bride').map((value) => ({
    value,
    label: t(`people.role.${value}`),
  }));

  return (
    <Sheet
      title={t('people.mark')}
      onClose={onClose}
      footer={<Button label={common('done')} onPress={onClose} />}
    >
      <Text variant="secondary" tone="soft" className="px-1">
        {t('people.rolesBody')}
      </Text>
      {hasBride && (
        <Text variant="secondary" tone="soft" className="px-1">
          {t('people.brideBody')}
        </Text>
      )}
      {query.people.map((person) => (
        <View key={person.id} className="gap-1">
          <Text bold face="system" className="px-1">
            {personLabel(person, w)}
          </Text>
          <Segmented
            label={personLabel(person, w)}
            options={options}
            value={person.role === 'bride' && !hasBride ? 'principal' : (person.role ?? 'family')}
            onChange={(role) => updateMember(person.id, { role })}
          />
        </View>
      ))}
    </Sheet>
  );
}
