import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DatePickerSheet } from '@/components/calendar/DatePickerSheet';
import { SignSheet } from '@/components/profiles/SignSheet';
import { Button, Card, Chip, RadioRow, RowGroup, Section, Sheet, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useSaved } from '@/hooks/useSaved';
import { useWording } from '@/hooks/useWording';
import type { DayRecord } from '@/lib/almanac';
import { solarParts } from '@/lib/calendar';
import type { CompassParams, Selection } from '@/lib/compass';
import { TRIGRAMS } from '@/lib/directions';
import { possibleSpringYears } from '@/lib/fortune/springYear';
import { trigramOfYear } from '@/lib/fortune/trigram';
import { compassMessages } from '@/locales/compass';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { profilesStore } from '@/stores/profiles';
import { lifeTrigramName } from './wording';

/** Every choice is written into the link, so nothing is left over when another link arrives. */
export function choose(changes: CompassParams): void {
  router.setParams(changes);
}

function addProfile(): void {
  router.push('/profile/new?then=back');
}

interface Opener {
  selection: Selection;
  onOpen: () => void;
}

/** Names the date, sign or person that the mode is about. */
export function SubjectChip({ selection, day, onOpen }: Opener & { day: DayRecord }): ReactElement {
  const t = useMessages(compassMessages);
  const names = useMessages(fortuneNamesMessages);
  const w = useWording();
  const thisYear = solarParts(useToday()).year === solarParts(day.solarDate).year;
  const { mode, sign, chart } = selection;
  const chip = (
    label: string,
    change?: 'changeDate' | 'changeSign' | 'person.change',
  ): ReactElement => (
    <Chip
      opens
      label={label}
      face={change === 'person.change' ? 'system' : undefined}
      spokenAs={change && t(change, { current: label })}
      onPress={onOpen}
    />
  );

  if (mode === 'peach') {
    if (!sign) return chip(names('pickSign'));
    return chip(t('signChip', { sign: w.names.sign[sign] }), 'changeSign');
  }
  if (mode === 'trigram') {
    if (!chart) return chip(t('person.pick'));
    const trigram = lifeTrigramName(chart.trigram, w);
    return chip(chart.profile ? `${chart.profile.label} · ${trigram}` : trigram, 'person.change');
  }
  const date = thisYear ? w.monthDay(day.solarDate) : w.date(day.solarDate, 'short');
  return chip(t('dateChip', { date, pillar: day.dayGZ }), 'changeDate');
}

interface SheetProps {
  selection: Selection;
  onClose: () => void;
}

function PersonSheet({ selection: { chart }, onClose }: SheetProps): ReactElement {
  const t = useMessages(compassMessages);
  const w = useWording();
  const people = useSaved(profilesStore).value.profiles.flatMap((profile) =>
    possibleSpringYears(profile).map((year) => ({
      ...profile,
      trigram: trigramOfYear(year, profile.sex),
    })),
  );

  function pick(trigram?: string, profile?: string): void {
    choose({ profile, trigram, sign: undefined, target: undefined });
    onClose();
  }

  return (
    <Sheet title={t('person.pick')} onClose={onClose}>
      {people.length > 0 && (
        <RowGroup role="radiogroup" aria-label={t('person.saved')}>
          {people.map(({ id, label, trigram }) => (
            <RadioRow
              key={id + trigram}
              face="system"
              label={label}
              value={lifeTrigramName(trigram, w)}
              on={id === chart?.profile?.id && trigram === chart.trigram}
              onPress={() => pick(trigram, id)}
            />
          ))}
        </RowGroup>
      )}
      <Button
        kind="quiet"
        icon="add"
        label={t('person.add')}
        onPress={() => {
          onClose();
          addProfile();
        }}
      />
      <Section title={t('person.bare')}>
        <View role="radiogroup" aria-label={t('person.bare')} className="-mx-1 flex-row flex-wrap">
          {TRIGRAMS.map((trigram) => (
            <View
              key={trigram}
              className={`grow p-1 ${w.language === 'en' ? 'w-1/2' : 'min-w-[25%]'}`}
            >
              <Chip
                role="radio"
                label={lifeTrigramName(trigram, w)}
                on={trigram === chart?.trigram && !chart.profile}
                onPress={() => pick(trigram)}
              />
            </View>
          ))}
        </View>
      </Section>
    </Sheet>
  );
}

export function SubjectSheet({ selection, onClose }: SheetProps): ReactElement {
  const t = useMessages(compassMessages);
  const today = useToday();
  if (selection.mode === 'trigram') return <PersonSheet selection={selection} onClose={onClose} />;
  if (selection.mode === 'peach') {
    return (
      <SignSheet
        sign={selection.sign}
        confirmLabel={t('showPeach')}
        onChange={(sign) => choose({ sign })}
        onClose={onClose}
      />
    );
  }
  return (
    <DatePickerSheet
      date={selection.date ?? today}
      onChange={(date) => choose({ date: date === today ? undefined : date })}
      onClose={onClose}
    />
  );
}

/** The two personal modes, before the app knows whose they are. */
export function Invitation({
  selection,
  sentence,
  onOpen,
}: Opener & { sentence: string }): ReactElement {
  const t = useMessages(compassMessages);
  const names = useMessages(fortuneNamesMessages);
  const peach = selection.mode === 'peach';
  return (
    <Card className="gap-1 p-4">
      <Text role="heading" aria-level={2} variant="heading">
        {t(peach ? 'guide.needsSign' : 'guide.needsBirth')}
      </Text>
      <Text variant="secondary" tone="soft" className="mb-2">
        {sentence}
      </Text>
      {peach ? (
        <Button label={names('pickSign')} onPress={onOpen} />
      ) : (
        <Button label={t('person.add')} onPress={addProfile} />
      )}
    </Card>
  );
}
