import {
  activitiesFor,
  isJoint,
  purposeSearch,
  synonymsOf,
  type Listing,
  type Purpose,
} from '@/lib/finder';
import { datesMessages } from '@/locales/dates';
import { WORDING, type Wording } from '@/locales/wording';

export function purposeName(purpose: Purpose, w: Wording): string {
  return isJoint(purpose)
    ? datesMessages(w.language)(`joint.${purpose}`)
    : w.names.activity[purpose];
}

/** What helps to recognise a purpose: everyday words, or in English the almanac's own. */
export function purposeHints(purpose: Purpose, w: Wording): readonly string[] {
  if (w.language === 'en') return activitiesFor(purpose);
  if (isJoint(purpose)) return activitiesFor(purpose).map((activity) => w.names.activity[activity]);
  return synonymsOf(purpose, w.language);
}

/** 宜入宅、移徙; Avoid going to court. */
export function verdict(listing: Listing, purposes: readonly Purpose[], w: Wording): string {
  const purpose = w.list(purposes.map((each) => purposeName(each, w)));
  return datesMessages(w.language)(`verdict.${listing}`, { purpose });
}

/** Matches every language, whichever the app is in. */
export const searchPurposes = purposeSearch((purpose) =>
  Object.values(WORDING).map((w) => purposeName(purpose, w)),
);
