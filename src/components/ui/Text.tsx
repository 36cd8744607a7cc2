import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeProps, type TextStyle } from 'react-native';
import type { FontName } from '@/constants/fonts';
import { TYPE, type ColourName, type TypeName } from '@/constants/tokens';
import type { Language } from '@/lib/language';
import { useLanguage } from '@/providers/LanguageProvider';
import { useLook } from '@/providers/LookProvider';
import { LiveText } from './LiveText';

/**
 * `han` is the Chinese serif even in English. `system` is for what people typed, which may hold
 * characters that the bundled fonts were cut without.
 */
type Face = 'sans' | 'serif' | 'numeral' | 'han' | 'system';

export interface TypeChoice {
  variant?: TypeName;
  tone?: ColourName;
  face?: Face;
  /** Serif variants are bold unless told otherwise. */
  bold?: boolean;
}

export function hanFont(language: Language, bold = true): FontName {
  const family = language === 'zh-Hans' ? 'SerifSC' : 'SerifTC';
  return bold ? `${family}Bold` : family;
}

function fontOf(face: Face, bold: boolean, language: Language): TextStyle {
  // Android renders a named font family at regular weight for any `fontWeight` under 700.
  if (face === 'system') return { fontFamily: 'System', fontWeight: bold ? '700' : '400' };
  // The weight reaches the system's Chinese sans, which fills in for DM Sans.
  const fontWeight = bold ? '600' : '400';
  if (face === 'sans') return { fontFamily: bold ? 'DMSansBold' : 'DMSans', fontWeight };
  if (face === 'han' || (face === 'serif' && language !== 'en')) {
    return { fontFamily: hanFont(language, bold) };
  }
  return { fontFamily: bold ? 'PlayfairBold' : 'Playfair', fontVariant: ['lining-nums'] };
}

export function useTypeStyle({ variant = 'body', tone = 'text', ...font }: TypeChoice): TextStyle {
  const { colours, textScale } = useLook();
  const { size, line, face } = TYPE[variant];
  return {
    color: colours[tone],
    fontSize: size * textScale,
    lineHeight: Math.round(line * textScale),
    ...fontOf(font.face ?? face, font.bold ?? face === 'serif', useLanguage()),
  };
}

export type TextProps = NativeProps & TypeChoice;

export function Text({ variant, tone, face, bold, style, ...rest }: TextProps): ReactElement {
  const Component = rest['aria-live'] ? LiveText : NativeText;
  return <Component style={[useTypeStyle({ variant, tone, face, bold }), style]} {...rest} />;
}
