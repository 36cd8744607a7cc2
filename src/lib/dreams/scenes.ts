import type { Dream } from './entries';
import type { Term } from './lexicon';
import { isOutcome, type Mention, namingTerm, sensesOf } from './mentions';
import { ARTICLE, FILLERS, FULL_STOP } from './units';

/** Two mentions in one sentence that name an entry between them: 蛇 and 咬. */
interface Scene {
  dream: Dream;
  halves: [Mention, Mention];
  gap: number;
  /** How far the typed words are from the entry's own: 媽媽 is one step from 親人. */
  steps: number;
}

/** A verb is nearest of all to its object: in "my son lost his shoes" the son is safe. */
function gapOf(between: string[]): number {
  if (between.length === 1 && between[0] === ARTICLE) return -1;
  return between.filter((unit) => !FILLERS.has(unit)).length;
}

/** An outcome belongs to the nearest thing: in 媽媽的狗死了 it is the dog that dies. */
function withoutStrayOutcomes(scenes: Scene[]): Scene[] {
  const outcomeOf = ({ halves }: Scene): Mention | undefined =>
    halves.find((half, side) => isOutcome(half) && namingTerm(halves[1 - side]));

  const shortestGaps = new Map<Mention, number>();
  for (const scene of scenes) {
    const outcome = outcomeOf(scene);
    if (outcome)
      shortestGaps.set(outcome, Math.min(scene.gap, shortestGaps.get(outcome) ?? Infinity));
  }
  return scenes.filter((scene) => {
    const outcome = outcomeOf(scene);
    return !outcome || scene.gap === shortestGaps.get(outcome);
  });
}

export function findScenes(mentions: Mention[], units: string[]): Scene[] {
  const scenes: Scene[] = [];
  const latest = new Map<Term, { mention: Mention; steps: number }>();

  let previousEnd = 0;
  for (const mention of mentions) {
    // Scenes do not cross a sentence boundary, so earlier candidates can be discarded.
    if (units.slice(previousEnd, mention.start).includes(FULL_STOP)) latest.clear();
    previousEnd = mention.end;

    const senses = sensesOf(mention);
    for (const [sense, steps] of senses) {
      for (const { partner, dream } of sense.pairs) {
        const earlier = latest.get(partner);
        if (!earlier) continue;
        const between = units.slice(earlier.mention.end, mention.start);
        scenes.push({
          dream,
          halves: [earlier.mention, mention],
          gap: gapOf(between),
          steps: steps + earlier.steps,
        });
      }
    }
    for (const [sense, steps] of senses) latest.set(sense, { mention, steps });
  }
  return withoutStrayOutcomes(scenes);
}
