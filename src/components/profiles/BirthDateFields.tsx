import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, Field, Labelled, Segmented, Select, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { toLunar, type IsoDate } from '@/lib/calendar';
import {
  monthsOnOffer,
  readDraft,
  typedYear,
  withDate,
  withTypedYear,
  type BirthDraft,
} from '@/lib/fortune/birthDraft';
import { birthYearPillar, signOfBirth } from '@/lib/fortune/profile';
import { range } from '@/lib/numbers';
import { birthMessages } from '@/locales/birth';
import type { Wording } from '@/locales/wording';

export interface DraftProps {
  draft: BirthDraft;
  onChange: (draft: BirthDraft) => void;
  /** What is merely unfinished is pointed out only after a try at submitting. */
  submitted: boolean;
}

const CALENDARS = ['solar', 'lunar'] as const;

function inOtherCalendar(birthSolar: IsoDate, isLunar: boolean, w: Wording): string {
  const t = birthMessages(w.language);
  const sign = w.names.sign[signOfBirth({ birthSolar })];
  if (isLunar) return t('asSolar', { date: w.date(birthSolar), sign });
  const year = w.pillar(birthYearPillar({ birthSolar }), 'year');
  return t('asLunar', { year, date: w.lunarDate(toLunar(birthSolar)), sign });
}

/** Older people in Taiwan know their year by 民國, which a number pad cannot spell. */
function MinguoOffer({ draft, onChange }: DraftProps): ReactElement | null {
  const t = useMessages(birthMessages);
  const year = typedYear(`民國${draft.year}`);
  if (!year) return null;
  return (
    <Chip
      className="self-start"
      label={t('minguo', { minguo: draft.year.trim(), year })}
      onPress={() => onChange({ ...draft, year: String(year) })}
    />
  );
}

/** In the menu, a leap month has the negative of its number. */
function monthValue({ month, isLeap }: Pick<BirthDraft, 'month' | 'isLeap'>): number {
  return isLeap ? -month : month;
}

function MonthAndDay({ draft, onChange }: DraftProps): ReactElement {
  const t = useMessages(birthMessages);
  const w = useWording();
  const { stacked } = useLayout();
  const isLunar = draft.calendar === 'lunar';
  const months = monthsOnOffer(draft);
  const month = months.find((each) => monthValue(each) === monthValue(draft));
  const days = range(1, month?.length ?? Math.max(...months.map(({ length }) => length)));
  const day = days.find((each) => each === draft.day);
  const prompt = [{ value: 0, label: t('choose') }];

  return (
    <View className={stacked ? 'gap-3' : 'flex-row gap-2'}>
      <View className={stacked ? '' : 'flex-[3]'}>
        <Select
          label={t('month')}
          value={month ? monthValue(month) : 0}
          options={(month ? [] : prompt).concat(
            months.map((each) => ({
              value: monthValue(each),
              label: isLunar ? w.lunarMonth(each.month, each.isLeap) : w.month(each.month),
            })),
          )}
          onChange={(value) => onChange({ ...draft, month: Math.abs(value), isLeap: value < 0 })}
        />
      </View>
      <View className={stacked ? '' : 'min-w-28 flex-[2]'}>
        <Select
          label={t('day')}
          value={day ?? 0}
          options={(day ? [] : prompt).concat(
            days.map((value) => ({
              value,
              label: isLunar ? w.lunarDay(value) : t('dayNumber', { day: value }),
            })),
          )}
          onChange={(value) => onChange({ ...draft, day: value })}
        />
      </View>
    </View>
  );
}

export function BirthDateFields(props: DraftProps): ReactElement {
  const { draft, onChange, submitted } = props;
  const t = useMessages(birthMessages);
  const w = useWording();
  const [typing, setTyping] = useState(false);
  const { date, faults } = readDraft(draft, useToday());
  const year = typedYear(draft.year);
  const yearFault = submitted || (draft.year !== '' && !typing) ? faults.year : undefined;
  const dateFault = submitted || faults.date !== 'emptyDate' ? faults.date : undefined;

  function changeCalendar(calendar: BirthDraft['calendar']): void {
    const changed = { ...draft, calendar, isLeap: false };
    onChange(date ? withDate(changed, date) : changed);
  }

  return (
    <>
      <Labelled label={t('calendar')}>
        <Segmented
          label={t('calendar')}
          options={CALENDARS.map((value) => ({ value, label: t(value) }))}
          value={draft.calendar}
          onChange={changeCalendar}
        />
      </Labelled>
      <Field
        label={t('year')}
        placeholder={t('yearExample')}
        inputMode="numeric"
        enterKeyHint="done"
        autoComplete="off"
        value={draft.year}
        error={yearFault && t(`fault.${yearFault}`)}
        onChangeText={(typed) => onChange(withTypedYear(draft, typed))}
        onFocus={() => setTyping(true)}
        onBlur={() => {
          setTyping(false);
          if (year) onChange({ ...draft, year: String(year) });
        }}
      />
      {yearFault === 'unreadableYear' && <MinguoOffer {...props} />}
      <View className="gap-1">
        <MonthAndDay {...props} />
        {dateFault && (
          <Text role="alert" aria-live="polite" variant="secondary" tone="danger" className="px-1">
            {t(`fault.${dateFault}`, {
              number: draft.day,
              day:
                draft.calendar === 'lunar'
                  ? w.lunarDay(draft.day)
                  : t('dayNumber', { day: draft.day }),
              month: w.lunarMonth(draft.month, true),
            })}
          </Text>
        )}
        {date && (
          <Text variant="secondary" tone="accent" className="px-1">
            {inOtherCalendar(date, draft.calendar === 'lunar', w)}
          </Text>
        )}
      </View>
    </>
  );
}
