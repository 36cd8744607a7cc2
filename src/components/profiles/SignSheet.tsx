import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Chip, Sheet } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { SIGNS, type Sign } from '@/lib/calendar';
import { fortuneNamesMessages } from '@/locales/fortuneNames';

interface Props {
  sign?: Sign;
  /** Given, a button with these words confirms the choice. Otherwise one tap chooses. */
  confirmLabel?: string;
  onChange: (sign: Sign) => void;
  onClose: () => void;
}

const CHIP_PADDING = 38;
const NAME_WIDTH = { en: 62, chinese: 18 };

export function SignSheet({ sign, confirmLabel, onChange, onClose }: Props): ReactElement {
  const t = useMessages(fortuneNamesMessages);
  const w = useWording();
  const { contentWidth, scale } = useLayout();
  const [marked, setMarked] = useState(sign);
  const chipWidth = CHIP_PADDING + NAME_WIDTH[w.language === 'en' ? 'en' : 'chinese'] * scale;
  const columns = [6, 4, 3].find((count) => count * chipWidth <= contentWidth) ?? 2;

  function choose(chosen: Sign): void {
    onChange(chosen);
    onClose();
  }

  return (
    <Sheet title={t('pickSign')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('pickSign')} className="-mx-1 flex-row flex-wrap">
        {SIGNS.map((each) => (
          <View key={each} className="p-1" style={{ width: `${100 / columns - 0.01}%` }}>
            <Chip
              role="radio"
              label={w.names.sign[each]}
              on={each === marked}
              onPress={() => (confirmLabel ? setMarked(each) : choose(each))}
            />
          </View>
        ))}
      </View>
      {confirmLabel ? (
        <Button label={confirmLabel} disabled={!marked} onPress={() => marked && choose(marked)} />
      ) : null}
    </Sheet>
  );
}
