import { ACTIVITY_SYNONYMS, JOINT_PURPOSES, RELATED_ACTIVITIES } from '@/data/activitySynonyms';
import {
  ACTIVITIES,
  ACTIVITIES_BY_CATEGORY,
  categoryOf,
  COMMON_ACTIVITIES,
  commonFirst,
  type Activity,
  type ActivityCategory,
} from '../almanac';
import { LANGUAGES, type Language } from '../language';

export type JointPurpose = keyof typeof JOINT_PURPOSES;
/** What a date is wanted for: an almanac word, or an everyday word that covers two. */
export type Purpose = Activity | JointPurpose;

const JOINT = Object.keys(JOINT_PURPOSES) as JointPurpose[];
const NEVER_SUITABLE: readonly Purpose[] = ['乘船', '詞訟', '探病', '行喪'];

export const PURPOSES: Purpose[] = [...JOINT, ...commonFirst(ACTIVITIES)];
/** A joint purpose stands in for its activities. */
export const COMMON_PURPOSES = [
  ...new Set(
    COMMON_ACTIVITIES.map(
      (word) => JOINT.find((joint) => activitiesFor(joint).includes(word)) ?? word,
    ),
  ),
];

export function isJoint(purpose: Purpose): purpose is JointPurpose {
  return purpose in JOINT_PURPOSES;
}

export function activitiesFor(purpose: Purpose): readonly Activity[] {
  return isJoint(purpose) ? JOINT_PURPOSES[purpose] : [purpose];
}

/** Those of a purpose's activities that a 宜 or 忌 row lists. */
export function listedIn(row: readonly Activity[], purpose: Purpose): Activity[] {
  return activitiesFor(purpose).filter((activity) => row.includes(activity));
}

export function purposesIn(row: readonly Activity[]): Purpose[] {
  return [...row, ...JOINT.filter((purpose) => listedIn(row, purpose).length > 0)];
}

export function categoryOfPurpose(purpose: Purpose): ActivityCategory {
  return categoryOf(activitiesFor(purpose)[0]);
}

export function isAboutHealth(purpose: Purpose): boolean {
  return categoryOfPurpose(purpose) === 'health';
}

/** The almanac only ever warns against these. */
export function isNeverSuitable(purpose: Purpose): boolean {
  return NEVER_SUITABLE.includes(purpose);
}

export function synonymsOf(activity: Activity, language: Language): string[] {
  return ACTIVITY_SYNONYMS[activity][LANGUAGES.indexOf(language)];
}

/** Closest first. */
export function relatedTo(purpose: Purpose): Activity[] {
  const own = activitiesFor(purpose);
  const related =
    RELATED_ACTIVITIES[own[0]] ?? commonFirst(ACTIVITIES_BY_CATEGORY[categoryOfPurpose(purpose)]);
  return related.filter((activity) => !own.includes(activity));
}
