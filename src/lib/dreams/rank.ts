import type { Dream, DreamCategory } from './entries';
import type { Term } from './lexicon';
import { isOutcome, type Mention, namingTerm } from './mentions';
import { findScenes } from './scenes';

/** Further above a symbol than a query is long, so that a scene outranks it at any gap. */
const SCENE = 1000;
const SYMBOL = 0;

/** What happened matters more than who was there, or where. */
const WEIGHTS: Partial<Record<DreamCategory, number>> = { events: 1, people: -3, home: -3 };

function weightOf({ category, omen }: Dream): number {
  return (WEIGHTS[category] ?? 0) + (omen === 'neutral' ? 0 : 1.5);
}

/** The entries that the mentions name, best first: whole scenes, then single symbols. */
export function rankDreams(mentions: Mention[], units: string[]): Dream[] {
  const scores = new Map<Dream, number>();
  const award = (dream: Dream, score: number): void => {
    scores.set(dream, Math.max(score, scores.get(dream) ?? score));
  };
  const awardTerm = ({ dream, size }: Term, base: number): void => {
    if (dream) award(dream, base + size + weightOf(dream));
  };

  const scenes = findScenes(mentions, units);
  for (const { dream, gap, steps } of scenes) award(dream, SCENE - gap - steps);

  // "My teeth fell" is no dream of falling.
  const spent = new Set(scenes.flatMap(({ halves }) => halves.filter(isOutcome)));
  for (const mention of mentions) {
    const term = namingTerm(mention);
    if (!term || spent.has(mention)) continue;
    const symbols = term.holds.filter((half) => half.role !== 'outcome');
    const isScene = symbols.some((half) => half.dream && half.dream !== term.dream);
    awardTerm(term, isScene ? SCENE : SYMBOL);
    for (const symbol of symbols) awardTerm(symbol, SYMBOL);
  }
  return [...scores].sort(([, a], [, b]) => b - a).map(([dream]) => dream);
}
