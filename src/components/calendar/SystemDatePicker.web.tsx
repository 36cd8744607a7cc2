import type { ReactElement } from 'react';
import { RADII, SIZES, TYPE } from '@/constants/tokens';
import { useMessages } from '@/hooks/useMessages';
import { FIRST_DATE, LAST_DATE } from '@/lib/calendar';
import { calendarMessages } from '@/locales/calendar';
import { useLook } from '@/providers/LookProvider';
import type { SystemDatePickerProps } from './SystemDatePicker';

export function SystemDatePicker({ date, onChange }: SystemDatePickerProps): ReactElement {
  const t = useMessages(calendarMessages);
  const { colours, textScale } = useLook();
  return (
    <input
      type="date"
      required
      aria-label={t('pickDate')}
      min={FIRST_DATE}
      max={LAST_DATE}
      defaultValue={date}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        minHeight: SIZES.control,
        padding: '0 14px',
        border: `1px solid ${colours.edge}`,
        borderRadius: RADII.cell,
        background: 'none',
        color: colours.text,
        fontSize: TYPE.body.size * textScale,
      }}
    />
  );
}
