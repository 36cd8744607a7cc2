import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { SIGNS, type Sign } from '@/lib/calendar';
import { useLanguage } from '@/providers/LanguageProvider';

/** A `group` holds checkboxes, which need room for a tick. */
const CHIP_PADDING = { radiogroup: 38, group: 62 };
const NAME_WIDTH = { en: 62, chinese: 18 };

interface Props {
  role: keyof typeof CHIP_PADDING;
  label: string;
  renderChip: (sign: Sign) => ReactNode;
}

/** The twelve signs in even rows. */
export function SignGrid({ role, label, renderChip }: Props): ReactElement {
  const { contentWidth, scale } = useLayout();
  const nameWidth = NAME_WIDTH[useLanguage() === 'en' ? 'en' : 'chinese'];
  const chipWidth = CHIP_PADDING[role] + nameWidth * scale;
  const columnCount = [6, 4, 3].find((count) => count * chipWidth <= contentWidth) ?? 2;
  return (
    <View role={role} aria-label={label} className="-mx-1 flex-row flex-wrap">
      {SIGNS.map((sign) => (
        <View key={sign} className="p-1" style={{ width: `${100 / columnCount - 0.01}%` }}>
          {renderChip(sign)}
        </View>
      ))}
    </View>
  );
}
