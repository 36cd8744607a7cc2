import wording from '@/data/dreams/wording.json';
import { LANGUAGES } from '@/lib/language';
import { type Dream, wordingsOf } from './entries';
import { FILLERS, toUnits } from './units';

/** A word or phrase that the search knows. */
export interface Term {
  /** Its units, each between spaces. */
  key: string;
  /** Its number of units, a filler counting as half. */
  size: number;
  /** The entry that it names on its own. */
  dream?: Dream;
  isKeyword: boolean;
  /** The entries that it names together with a second term. */
  pairs: { partner: Term; dream: Dream }[];
  /** What it may stand for in a pair: 小狗 for 狗, 過世 for 死. */
  standsFor: Term[];
  /** The halves of a pair that it spells out: 被蛇咬 holds 蛇, while 火車 holds no 火. */
  holds: Term[];
  /** An outcome (die, fall, break) befalls one thing; a lookalike (馬上) only hides a symbol. */
  role?: 'outcome' | 'lookalike';
}

export interface Lexicon {
  terms: Map<string, Term>;
  /** The keys that a longer term begins with. */
  beginnings: Set<string>;
  /** Cache by source text: the halves of scenes recur thousands of times. */
  termsByText: Map<string, Term>;
}

function registerTerm({ terms, beginnings }: Lexicon, text: string): Term {
  const units = toUnits(text);
  let key = ' ';
  for (const unit of units) {
    beginnings.add(key);
    key += `${unit} `;
  }
  const known = terms.get(key);
  if (known) return known;
  const size = units.reduce((sum, unit) => sum + (FILLERS.has(unit) ? 0.5 : 1), 0);
  const term = { key, size, isKeyword: false, pairs: [], standsFor: [], holds: [] };
  terms.set(key, term);
  return term;
}

function termFor(lexicon: Lexicon, text: string): Term {
  const term = lexicon.termsByText.get(text) ?? registerTerm(lexicon, text);
  lexicon.termsByText.set(text, term);
  return term;
}

/** Adds an entry's wordings, and returns those that name it on their own. */
function addDream(lexicon: Lexicon, dream: Dream): Term[] {
  const names: Term[] = [];
  const halves = new Set<Term>();

  for (const text of wordingsOf(dream)) {
    const [term, partner] = text.split('+').map((part) => termFor(lexicon, part));
    if (partner) {
      term.pairs.push({ partner, dream });
      partner.pairs.push({ partner: term, dream });
      halves.add(term).add(partner);
    } else if (!names.includes(term)) {
      names.push(term);
      term.dream = dream;
    }
  }
  for (const language of LANGUAGES) termFor(lexicon, dream[language].keyword).isKeyword = true;
  for (const name of names) {
    for (const half of halves) {
      if (half !== name && name.key.includes(half.key)) name.holds.push(half);
    }
  }
  return names;
}

function addWording(lexicon: Lexicon): void {
  const listed = (list: string): Term[] =>
    list.split(/[,、]/).map((text) => termFor(lexicon, text));

  for (const { outcomes, variants, lookalikes } of Object.values(wording)) {
    for (const [text, list] of Object.entries<string>({ ...outcomes, ...variants })) {
      const plain = termFor(lexicon, text);
      const others = listed(list);
      for (const term of others) {
        term.standsFor.push(plain);
        term.dream ??= plain.dream;
      }
      if (text in outcomes) {
        plain.standsFor.push(...others);
        for (const term of [plain, ...others]) term.role = 'outcome';
      }
    }
    for (const term of Object.values<string>(lookalikes).flatMap(listed)) term.role = 'lookalike';
  }
}

export function buildLexicon(dreams: readonly Dream[]): Lexicon {
  const lexicon: Lexicon = { terms: new Map(), beginnings: new Set(), termsByText: new Map() };
  const namesByDream = dreams.map((dream) => addDream(lexicon, dream));
  addWording(lexicon);
  // In a pair, any name of an entry does for any other.
  for (const names of namesByDream) {
    const halves = names.filter((name) => name.pairs.length > 0 || name.standsFor.length > 0);
    for (const name of names) name.standsFor.push(...halves);
  }
  return lexicon;
}
