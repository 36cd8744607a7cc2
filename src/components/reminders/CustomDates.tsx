import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ListRow, RowGroup, Section, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useObservances } from '@/hooks/useReminders';
import { useSaved } from '@/hooks/useSaved';
import { useWording } from '@/hooks/useWording';
import { customDateKey, MOST_CUSTOM_DATES, nextOccurrence, type CustomDate } from '@/lib/reminders';
import { birthdayOf } from '@/lib/reminders/customDraft';
import { remindersMessages } from '@/locales/reminders';
import { profilesStore } from '@/stores/profiles';
import { addCustomDate } from '@/stores/reminderChanges';
import { CustomDateSheet } from './CustomDateSheet';

interface Editing {
  saved?: CustomDate;
}

const CustomDateRow = memo(function CustomDateRow({
  date,
  onEdit,
}: {
  date: CustomDate;
  onEdit: (editing: Editing) => void;
}): ReactElement {
  const t = useMessages(remindersMessages);
  const w = useWording();
  const next = nextOccurrence(date, useToday());
  const { kind = 'other' } = date;
  const details = [
    kind !== 'other' && t(`custom.kind.${kind}`),
    next && t('custom.next', { date: w.date(next, 'short') }),
  ];
  return (
    <ListRow
      face="system"
      label={date.label}
      value={w.lunarDate({ month: date.lunarMonth, day: date.lunarDay })}
      detail={details.filter(Boolean).join(' · ')}
      onPress={() => onEdit({ saved: date })}
    />
  );
});

/** The birthdays of saved people that are not among the custom dates yet. */
function useBirthdayOffers(custom: CustomDate[]): CustomDate[] {
  const birthdays = useSaved(profilesStore).value.profiles.map(birthdayOf);
  const offers = new Map(birthdays.map((birthday) => [customDateKey(birthday), birthday]));
  for (const date of custom) offers.delete(customDateKey(date));
  return [...offers.values()];
}

function BirthdayOffers({ offers }: { offers: CustomDate[] }): ReactElement {
  const t = useMessages(remindersMessages);
  return (
    <View className="gap-2 px-4 py-3">
      <Text variant="label" tone="soft">
        {t('custom.fromProfile')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {offers.map((birthday) => (
          <Chip
            key={customDateKey(birthday)}
            icon="add"
            face="system"
            label={birthday.label}
            spokenAs={t('custom.addBirthday', { label: birthday.label })}
            onPress={() => addCustomDate(birthday)}
          />
        ))}
      </View>
    </View>
  );
}

export function CustomDates(): ReactElement {
  const t = useMessages(remindersMessages);
  const { enabled, custom } = useObservances().reminders;
  const offers = useBirthdayOffers(custom);
  const [editing, setEditing] = useState<Editing>();
  const hasRoom = custom.length < MOST_CUSTOM_DATES;
  return (
    <Section title={t('custom.title')}>
      <RowGroup role="group" aria-label={t('custom.title')}>
        {!enabled && custom.length > 0 && (
          <Text variant="secondary" tone="caution" className="px-4 py-3">
            {t('custom.paused')}
          </Text>
        )}
        {custom.map((date) => (
          <CustomDateRow key={customDateKey(date)} date={date} onEdit={setEditing} />
        ))}
        {hasRoom ? (
          <ListRow
            icon="add"
            tone="accent"
            label={t('custom.add')}
            detail={custom.length === 0 ? t('custom.addDetail') : undefined}
            end={null}
            onPress={() => setEditing({})}
          />
        ) : (
          <Text variant="secondary" tone="soft" className="px-4 py-3">
            {t('custom.full', { most: MOST_CUSTOM_DATES })}
          </Text>
        )}
        {hasRoom && offers.length > 0 && <BirthdayOffers offers={offers} />}
      </RowGroup>
      {editing && <CustomDateSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
