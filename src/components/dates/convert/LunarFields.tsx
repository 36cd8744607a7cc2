import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider, Select, SwitchRow, Text, type Option } from '@/components/ui';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import {
  FIRST_YEAR,
  LAST_YEAR,
  leapMonthOf,
  MINGUO_OFFSET,
  yearPillar,
  type LunarDate,
} from '@/lib/calendar';
import type { InputErrorCode } from '@/lib/errors';
import { range } from '@/lib/numbers';
import { commonMessages } from '@/locales/common';
import { convertMessages } from '@/locales/convert';
import type { Wording } from '@/locales/wording';

interface Props {
  lunar: LunarDate;
  error?: InputErrorCode;
  onChange: (changes: Partial<LunarDate>) => void;
}

/** January 1900 still lies in the lunar year before. */
const YEARS = range(FIRST_YEAR - 1, LAST_YEAR - FIRST_YEAR + 2);

function createYearOptions(years: number[], w: Wording): Option<number>[] {
  const t = convertMessages(w.language);
  return years.map((year) => {
    const minguo = year - MINGUO_OFFSET;
    const words = { year, minguo, pillar: w.pillar(yearPillar(year)) };
    return { value: year, label: t(minguo > 0 ? 'minguoOption' : 'yearOption', words) };
  });
}

function LeapSwitch({ lunar: { year, month, isLeap }, onChange }: Props): ReactElement {
  const t = useMessages(convertMessages);
  const w = useWording();
  const leap = leapMonthOf(year);
  const why = leap
    ? t(leap === month ? 'leapThis' : 'leapOther', {
        year,
        month: w.lunarMonth(month),
        leap: w.lunarMonth(leap),
      })
    : t('leapNone', { year });
  return (
    <>
      <SwitchRow
        label={t('leap')}
        disabled={leap !== month}
        on={isLeap}
        onChange={(on) => onChange({ isLeap: on })}
      />
      {/* Outside the row, which fades when it is disabled. */}
      <Text variant="secondary" tone="soft" className="-mt-1.5 px-4 pb-3">
        {why}
      </Text>
    </>
  );
}

export function LunarFields(props: Props): ReactElement {
  const { lunar, error, onChange } = props;
  const t = useMessages(convertMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const { stacked } = useLayout();
  // Translating 202 labels would delay the first paint, which shows only the selected year.
  const isPainted = useAfterFirstPaint();
  const allYears = useMemo(() => isPainted && createYearOptions(YEARS, w), [isPainted, w]);
  const years = allYears || createYearOptions([lunar.year], w);
  const half = stacked ? '' : 'flex-1';

  return (
    <>
      <View className="gap-2 px-3 pb-3">
        <Select
          label={t('year')}
          options={years}
          value={lunar.year}
          onChange={(year) => onChange({ year })}
        />
        <View className={stacked ? 'gap-2' : 'flex-row gap-2'}>
          <View className={half}>
            <Select
              label={t('month')}
              options={range(1, 12).map((value) => ({ value, label: w.lunarMonth(value) }))}
              value={lunar.month}
              onChange={(month) => onChange({ month })}
            />
          </View>
          <View className={half}>
            <Select
              label={t('day')}
              options={range(1, 30).map((value) => ({ value, label: w.lunarDay(value) }))}
              value={lunar.day}
              onChange={(day) => onChange({ day })}
            />
          </View>
        </View>
        {error && (
          <Text role="alert" aria-live="polite" variant="secondary" tone="danger" className="px-1">
            {error === 'short-month'
              ? t('shortMonth', {
                  year: lunar.year,
                  month: w.lunarMonth(lunar.month, lunar.isLeap),
                })
              : common(`error.${error}`)}
          </Text>
        )}
      </View>
      <Divider />
      <LeapSwitch {...props} />
    </>
  );
}
