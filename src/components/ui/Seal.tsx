import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph } from './Medallion';

const SEALS = {
  suitable: {
    glyph: '宜',
    tone: 'onSeal',
    outer: 'rounded-full bg-seal p-0.5',
    inner: 'rounded-full border border-onSeal',
  },
  avoid: { glyph: '忌', tone: 'text', outer: '', inner: 'rounded-tag border-2 border-soft' },
} as const;

export type SealKind = keyof typeof SEALS;

interface Props {
  kind: SealKind;
  /** For screen readers, where no words beside the seal say it. */
  label?: string;
  size?: number;
}

/** Round like heaven for what is good; square like the earth for what is not. */
export function Seal({ kind, label, size = 40 }: Props): ReactElement {
  const { glyph, tone, outer, inner } = SEALS[kind];
  return (
    <View
      role="img"
      aria-label={label}
      aria-hidden={!label}
      className={outer}
      style={{ width: size, height: size }}
    >
      <View className={`flex-1 items-center justify-center ${inner}`}>
        <Glyph glyph={glyph} tone={tone} size={size * 0.56} />
      </View>
    </View>
  );
}
