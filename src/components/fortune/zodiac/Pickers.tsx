import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { NumberGrid } from '@/components/calendar/NumberGrid';
import { SignSheet } from '@/components/profiles/SignSheet';
import { Chip, IconButton, Sheet } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { FIRST_YEAR, LAST_YEAR, type Sign } from '@/lib/calendar';
import { range } from '@/lib/numbers';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { zodiacMessages } from '@/locales/zodiac';

const YEARS = range(FIRST_YEAR, LAST_YEAR - FIRST_YEAR + 1).map((value) => ({
  value,
  label: String(value),
}));

interface Picker<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function YearPicker({ value, onChange }: Picker<number>): ReactElement {
  const t = useMessages(zodiacMessages);
  const w = useWording();
  const { stacked } = useLayout();
  const [open, setOpen] = useState(false);
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={t('previous')}
        disabled={value <= FIRST_YEAR}
        onPress={() => onChange(value - 1)}
      />
      <Chip
        opens
        label={w.year(value)}
        spokenAs={t('chosen', { choice: t('pickYear'), value: w.year(value) })}
        onPress={() => setOpen(true)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('next')}
        disabled={value >= LAST_YEAR}
        onPress={() => onChange(value + 1)}
      />
      {open && (
        <Sheet title={t('pickYear')} onClose={() => setOpen(false)}>
          <NumberGrid
            label={t('pickYear')}
            columns={stacked ? 4 : 5}
            options={YEARS}
            value={value}
            onChange={(year) => {
              onChange(year);
              setOpen(false);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

export function SignPicker({ value, onChange }: Picker<Sign>): ReactElement {
  const t = useMessages(zodiacMessages);
  const names = useMessages(fortuneNamesMessages);
  const label = t('signChip', { sign: useWording().names.sign[value] });
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        opens
        label={label}
        spokenAs={t('chosen', { choice: names('pickSign'), value: label })}
        onPress={() => setOpen(true)}
      />
      {open && <SignSheet sign={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
