/** Typed text with its width, letter case and invisible characters evened out. */
export function normaliseTyped(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .toLowerCase()
    .trim();
}

/** What a search compares: no spaces, punctuation between words, or tone marks. */
export function searchKey(text: string): string {
  return normaliseTyped(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s'’,.·、。-]/g, '');
}
