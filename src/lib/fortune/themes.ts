import {
  elementOfStem,
  ELEMENTS,
  signIndex,
  type Element,
  type Sign,
  type Stem,
} from '../calendar';
import { mod } from '../numbers';

/**
 * By how far the stem's element lies ahead of the sign's in the feeding cycle: the same, fed by
 * the sign, checked by the sign, checking the sign, feeding the sign.
 */
const THEMES = ['friends', 'effort', 'money', 'duty', 'support'] as const;
export type Theme = (typeof THEMES)[number];

// prettier-ignore
const ELEMENT_BY_SIGN = ['水', '土', '木', '木', '土', '火', '火', '土', '金', '金', '土', '水'] as const;

export function elementOfSign(sign: Sign): Element {
  return ELEMENT_BY_SIGN[signIndex(sign)];
}

export function themeOf(stem: Stem, sign: Sign): Theme {
  const ahead = ELEMENTS.indexOf(elementOfStem(stem)) - ELEMENTS.indexOf(elementOfSign(sign));
  return THEMES[mod(ahead, 5)];
}
