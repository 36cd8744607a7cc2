import { useState, type ReactElement } from 'react';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { Purpose } from '@/lib/finder';
import { datesMessages } from '@/locales/dates';
import { capitalised } from '@/locales/wording';
import { PurposeSheet } from './PurposeSheet';
import { purposeName } from './purposeWords';
import { QueryCell } from './QueryCell';

interface Props {
  label: string;
  purpose?: Purpose;
  onChange: (purpose: Purpose) => void;
  onClear?: () => void;
}

export function PurposeCell({ label, ...choice }: Props): ReactElement {
  const t = useMessages(datesMessages);
  const w = useWording();
  const [open, setOpen] = useState(false);
  const { purpose } = choice;
  return (
    <>
      <QueryCell
        label={label}
        value={purpose ? capitalised(purposeName(purpose, w)) : t('purpose.any')}
        tone={purpose ? 'accent' : 'soft'}
        onPress={() => setOpen(true)}
      />
      {open && <PurposeSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
