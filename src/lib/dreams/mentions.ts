import type { Lexicon, Term } from './lexicon';
import { FILLERS, formsOf } from './units';

/** A stretch of the query that is read as one term. */
export interface Mention {
  start: number;
  end: number;
  /** Every term that fits the stretch, the closest to what was typed first. */
  terms: Term[];
}

/** The terms that begin at `start`, by where they end. */
function termsFrom(lexicon: Lexicon, forms: string[][], start: number): Map<number, Term[]> {
  const found = new Map<number, Term[]>();
  const extend = (beginning: string, at: number): void => {
    if (at === forms.length) return;
    for (const form of forms[at]) {
      const key = `${beginning}${form} `;
      const term = lexicon.terms.get(key);
      if (term) found.set(at + 1, [...(found.get(at + 1) ?? []), term]);
      if (lexicon.beginnings.has(key)) extend(key, at + 1);
    }
    if (at > start && FILLERS.has(forms[at][0])) extend(beginning, at + 1);
  };
  extend(' ', start);
  return found;
}

/**
 * Cuts a query into terms that do not overlap. A term counts for the square of its size, so
 * 火車 is preferred to 火 and 車, and 發現 with 金子 to 現金.
 */
export function findMentions(lexicon: Lexicon, units: string[]): Mention[] {
  const forms = units.map(formsOf);
  const worth = new Array<number>(units.length + 1).fill(0);
  const choices = new Map<number, Mention>();

  for (let start = units.length - 1; start >= 0; start--) {
    worth[start] = worth[start + 1];
    for (const [end, terms] of termsFrom(lexicon, forms, start)) {
      const total = terms[0].size ** 2 + worth[end];
      if (total <= worth[start]) continue;
      worth[start] = total;
      choices.set(start, { start, end, terms });
    }
  }

  const mentions: Mention[] = [];
  for (let at = 0; at < units.length;) {
    const choice = choices.get(at);
    if (choice && choice.terms[0].role !== 'lookalike') mentions.push(choice);
    at = choice?.end ?? at + 1;
  }
  return mentions;
}

export function namingTerm(mention: Mention): Term | undefined {
  return mention.terms.find((term) => term.dream);
}

export function isOutcome(mention: Mention): boolean {
  return mention.terms.some((term) => term.role === 'outcome');
}

/** Every term that a mention may stand for in a pair, with the number of steps to it. */
export function sensesOf(mention: Mention): Map<Term, number> {
  const spelt = mention.terms.flatMap((term) => [term, ...term.holds]);
  const senses = new Map(spelt.map((term) => [term, 0]));
  // A map's loop also visits what is added to it, so 老媽 reaches 親人 by way of 媽媽.
  for (const [sense, steps] of senses) {
    for (const wider of sense.standsFor) if (!senses.has(wider)) senses.set(wider, steps + 1);
  }
  return senses;
}
