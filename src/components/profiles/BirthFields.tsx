import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Chip, Labelled, Select } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { BRANCHES, type IsoDate } from '@/lib/calendar';
import { readDraft } from '@/lib/fortune/birthDraft';
import { isLateZi, SEXES, type BirthTime } from '@/lib/fortune/profile';
import { summerTimeRegion } from '@/lib/fortune/summerTime';
import { birthMessages } from '@/locales/birth';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { BirthDateFields, type DraftProps } from './BirthDateFields';
import { birthHourName } from './birthWording';
import { SpringHint } from './SpringHint';

type Hour = Omit<BirthTime, 'birthSolar'>;

/** Unknown, then through the day: 子 both opens and closes it. */
const HOURS: Hour[] = [
  {},
  ...BRANCHES.map((_, hourBranch) => ({ hourBranch })),
  { hourBranch: 0, lateZi: true },
];

function HourField({ draft, onChange }: DraftProps): ReactElement {
  const t = useMessages(birthMessages);
  const w = useWording();

  function labelOf(hour: Hour): string {
    const name = birthHourName(hour, w);
    if (hour.hourBranch === undefined) return name;
    const half = t(hour.lateZi ? 'lateZiRange' : 'earlyZiRange');
    const range = hour.hourBranch === 0 ? half : w.hourRange(BRANCHES[hour.hourBranch]);
    return t('hourOption', { name, range });
  }

  return (
    <Select
      label={t('hour')}
      hint={draft.hourBranch === undefined ? t('hourHint') : undefined}
      options={HOURS.map((hour, value) => ({ value, label: labelOf(hour) }))}
      value={HOURS.findIndex(
        (hour) => hour.hourBranch === draft.hourBranch && isLateZi(hour) === isLateZi(draft),
      )}
      onChange={(value) => {
        const { hourBranch, lateZi } = HOURS[value];
        onChange({ ...draft, hourBranch, lateZi });
      }}
    />
  );
}

function TimeHints({ birthSolar }: { birthSolar: IsoDate }): ReactElement {
  const t = useMessages(birthMessages);
  const region = summerTimeRegion(birthSolar);
  return (
    <>
      {region && (
        <Banner
          icon="time-outline"
          title={t('summerTime.title')}
          body={t(`summerTime.${region}`)}
        />
      )}
      <SpringHint birthSolar={birthSolar} />
    </>
  );
}

/** Sex, date and hour of birth. A form holds them as one value, checked by `birthDraftSchema`. */
export function BirthFields(props: DraftProps): ReactElement {
  const { draft, onChange, submitted } = props;
  const t = useMessages(birthMessages);
  const names = useMessages(fortuneNamesMessages);
  const { date, faults } = readDraft(draft, useToday());
  return (
    <View className="gap-3">
      <Labelled
        label={t('sex')}
        hint={t('sexHint')}
        error={submitted && faults.sex ? t(`fault.${faults.sex}`) : undefined}
      >
        <View role="radiogroup" aria-label={t('sex')} className="flex-row gap-2">
          {SEXES.map((sex) => (
            <Chip
              key={sex}
              role="radio"
              className="flex-1"
              label={names(`sex.${sex}`)}
              on={draft.sex === sex}
              onPress={() => onChange({ ...draft, sex })}
            />
          ))}
        </View>
      </Labelled>
      <BirthDateFields {...props} />
      <HourField {...props} />
      {date && <TimeHints birthSolar={date} />}
    </View>
  );
}
