import { normaliseTyped } from '../text';

/** Controls other than tab and line feed, half characters, and marks that reverse the text. */
const UNPRINTABLE = /(?![\t\n])[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
/** The listed characters are letters and symbols that are drawn blank. */
const VISIBLE = /[^\p{Z}\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

export function tidyText(text: string): string {
  const tidied = text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(UNPRINTABLE, '')
    .trim();
  return VISIBLE.test(tidied) ? tidied : '';
}

export function tidyLine(text: string): string {
  return tidyText(text).replace(/[\t\n]+/g, ' ');
}

export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** A Chinese keyboard types full-width letters, and 。 for the dot. */
export function tidyAddress(address: string): string {
  return normaliseTyped(address).replace(/。/g, '.').replace(/\s/g, '');
}

export function tidyCode(code: string): string {
  return normaliseTyped(code).replace(/[\s-]/g, '');
}

/** The inbox behind an address. Its +tags, and Gmail's dots, do not make more people. */
export function mailboxOf(address: string): string {
  const [name, domain] = address.toLowerCase().split('@');
  const [untagged] = name.split('+');
  return domain === 'gmail.com' || domain === 'googlemail.com'
    ? `${untagged.replace(/\./g, '')}@gmail.com`
    : `${untagged}@${domain}`;
}

/** The character on a member's badge. 阿誠, 小芳 and 老王 are known by their second. */
export function initialOf(nickname: string): string {
  const [initial = ''] = nickname.replace(/^[阿小老](?=\p{L})/u, '').match(VISIBLE) ?? [];
  return initial.toUpperCase();
}

export function shortened(text: string, most: number): string {
  const characters = Array.from(text);
  return characters.length > most ? `${characters.slice(0, most - 1).join('')}…` : text;
}
