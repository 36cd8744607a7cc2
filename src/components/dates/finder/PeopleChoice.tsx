import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, Icon, Tap, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useNewMemberForm } from '@/hooks/useNewMemberForm';
import { useSaved } from '@/hooks/useSaved';
import { useWording } from '@/hooks/useWording';
import { isMarked, peopleOf, personOfProfile, type FinderQuery, type Person } from '@/lib/finder';
import { datesMessages } from '@/locales/dates';
import { addMember, finderStore, removeMember, updateMember } from '@/stores/finder';
import { profilesStore } from '@/stores/profiles';
import { FamilySignsSheet } from './FamilySignsSheet';
import { personLabel } from './reasonWords';
import { RolesSheet } from './RolesSheet';

/** More would push the dates off the screen. */
const CHIPS_AT_FIRST = 8;

function setIncluded({ id, label }: Person, isIncluded: boolean): void {
  const isBareSign = label === undefined;
  if (isBareSign) updateMember(id, { isExcluded: !isIncluded });
  else if (isIncluded) addMember({ id, role: 'family' });
  else removeMember(id);
}

export function PeopleChoice({ query }: { query: FinderQuery }): ReactElement {
  const t = useMessages(datesMessages);
  const w = useWording();
  const { profiles } = useSaved(profilesStore).value;
  const { members } = useSaved(finderStore).value;
  const [sheet, setSheet] = useState<'sign' | 'roles'>();
  const [unfolded, setUnfolded] = useState(false);
  const openNewMemberForm = useNewMemberForm();
  const { people } = query;
  const shown = unfolded ? profiles : profiles.slice(0, CHIPS_AT_FIRST);
  const bareSigns = peopleOf(members, []);
  const hidden = profiles.length - shown.length;
  const marked = people.filter(isMarked).length;
  const close = (): void => setSheet(undefined);

  return (
    <View className="px-4 pb-3">
      <View className="min-h-touch flex-row items-center justify-between gap-x-2">
        <Text variant="label" tone="soft" className="shrink py-1">
          {t('people.title')}
        </Text>
        {people.length > 0 && (
          <Tap
            onPress={() => setSheet('roles')}
            className="-mr-1 min-h-touch shrink flex-row items-center"
          >
            <Text variant="label" tone="accent" bold className="shrink text-right">
              {marked > 0 ? t('people.marked', { count: marked }) : t('people.mark')}
            </Text>
            <Icon name="chevron-forward" tone="accent" size={16} />
          </Tap>
        )}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {[...shown.map(personOfProfile), ...bareSigns].map((person) => {
          const { id } = person;
          const on = people.some((chosen) => chosen.id === id);
          return (
            <Chip
              key={id}
              role="checkbox"
              face="system"
              label={personLabel(person, w)}
              on={on}
              onPress={() => setIncluded(person, !on)}
            />
          );
        })}
        {hidden > 0 && (
          <Chip opens label={t('people.more', { hidden })} onPress={() => setUnfolded(true)} />
        )}
        <Chip
          icon="add"
          label={t('people.addSign')}
          spokenAs={t('people.addSignSpoken')}
          onPress={() => setSheet('sign')}
        />
        <Chip
          icon="add"
          label={t('people.addProfile')}
          spokenAs={t('people.addProfileSpoken')}
          onPress={openNewMemberForm}
        />
      </View>
      {sheet === 'sign' && <FamilySignsSheet onClose={close} />}
      {sheet === 'roles' && <RolesSheet query={query} onClose={close} />}
    </View>
  );
}
