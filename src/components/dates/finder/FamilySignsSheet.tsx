import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SignGrid } from '@/components/profiles/SignGrid';
import { Button, Chip, Sheet } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { useWording } from '@/hooks/useWording';
import { SIGNS, type Sign } from '@/lib/calendar';
import { commonMessages } from '@/locales/common';
import { finderMessages } from '@/locales/finder';
import { addSignMember, finderStore, removeSignMembers } from '@/stores/finder';

/** Starts collapsed, because a sheet that grew with each selection would move the grid. */
function RepeatedSigns({ signs }: { signs: Sign[] }): ReactElement {
  const t = useMessages(finderMessages);
  const w = useWording();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded) {
    return (
      <Button
        kind="plain"
        label={t('signs.repeat')}
        disabled={signs.length === 0}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-line pt-3">
      {signs.map((sign) => (
        <Chip
          key={sign}
          icon="add"
          label={t('signs.addAnother', { sign: w.names.sign[sign] })}
          onPress={() => addSignMember(sign)}
        />
      ))}
    </View>
  );
}

/** Selects the relatives who are known only by their sign. Each change is saved at once. */
export function FamilySignsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useMessages(finderMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const { members } = useSaved(finderStore).value;
  const countMembers = (sign: Sign): number =>
    members.filter((member) => member.sign === sign && !member.isExcluded).length;

  function renderChip(sign: Sign): ReactElement {
    const memberCount = countMembers(sign);
    const name = w.names.sign[sign];
    return (
      <Chip
        role="checkbox"
        label={memberCount > 1 ? `${name} ×${memberCount}` : name}
        on={memberCount > 0}
        onPress={() => (memberCount > 0 ? removeSignMembers(sign) : addSignMember(sign))}
        className="pl-1 pr-1"
      />
    );
  }

  return (
    <Sheet
      title={t('signs.title')}
      onClose={onClose}
      footer={<Button label={common('done')} onPress={onClose} />}
    >
      <SignGrid role="group" label={t('signs.title')} renderChip={renderChip} />
      <RepeatedSigns signs={SIGNS.filter((sign) => countMembers(sign) > 0)} />
    </Sheet>
  );
}
