import { useState, type ReactElement } from 'react';
import { Button, Chip, Sheet } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { Sign } from '@/lib/calendar';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { SignGrid } from './SignGrid';

interface Props {
  sign?: Sign;
  /** Given, a button with these words confirms the choice. Otherwise one tap chooses. */
  confirmLabel?: string;
  onChange: (sign: Sign) => void;
  onClose: () => void;
}

export function SignSheet({ sign, confirmLabel, onChange, onClose }: Props): ReactElement {
  const t = useMessages(fortuneNamesMessages);
  const w = useWording();
  const [marked, setMarked] = useState(sign);

  function choose(chosen: Sign): void {
    onChange(chosen);
    onClose();
  }

  return (
    <Sheet title={t('pickSign')} onClose={onClose}>
      <SignGrid
        role="radiogroup"
        label={t('pickSign')}
        renderChip={(each) => (
          <Chip
            role="radio"
            label={w.names.sign[each]}
            on={each === marked}
            onPress={() => (confirmLabel ? setMarked(each) : choose(each))}
          />
        )}
      />
      {confirmLabel ? (
        <Button label={confirmLabel} disabled={!marked} onPress={() => marked && choose(marked)} />
      ) : null}
    </Sheet>
  );
}
