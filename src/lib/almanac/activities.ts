import { ACTIVITIES_BY_CATEGORY, COMMON_ACTIVITIES } from '@/data/activities';
import type { Activity, ActivityCategory, Marker } from '@/data/activities';
import { DAY_ACTIVITIES } from '@/data/generated/dayActivities';
import { branchIndex, branchOf, pillarIndex, PILLARS, type Pillar } from '../calendar';
import { InputError } from '../errors';

export { ACTIVITIES_BY_CATEGORY, COMMON_ACTIVITIES };
export type { Activity, ActivityCategory, Marker };

export const ACTIVITY_CATEGORIES = Object.keys(ACTIVITIES_BY_CATEGORY) as ActivityCategory[];
export const ACTIVITIES: readonly Activity[] = Object.values(ACTIVITIES_BY_CATEGORY).flat();

export interface DayActivities {
  readonly suitable: readonly Activity[];
  readonly avoid: readonly Activity[];
  /** 餘事勿取: nothing beyond `suitable` is advised. */
  readonly nothingElse: boolean;
  /** 諸事不宜: a poor day for anything not in `suitable`. */
  readonly poorDay: boolean;
}

/** Rows are shared by every record of their day, so no caller may change one. */
function withoutMarkers(words: readonly (Activity | Marker)[]): readonly Activity[] {
  return Object.freeze(words.filter((word) => word !== '餘事勿取' && word !== '諸事不宜'));
}

const CELLS = DAY_ACTIVITIES.map(([, , suitable, avoid]): DayActivities => {
  const words = [...suitable, ...avoid];
  return {
    suitable: withoutMarkers(suitable),
    avoid: withoutMarkers(avoid),
    nothingElse: words.includes('餘事勿取'),
    poorDay: words.includes('諸事不宜'),
  };
});

/** A day's row in the tables of twelve month branches by sixty day pillars. */
export function cellIndex(month: Pillar, day: Pillar): number {
  return branchIndex(branchOf(month)) * 60 + pillarIndex(day);
}

export function activitiesOf(month: Pillar, day: Pillar): DayActivities {
  return CELLS[cellIndex(month, day)];
}

export function categoryOf(activity: Activity): ActivityCategory {
  const category = ACTIVITY_CATEGORIES.find((name) =>
    ACTIVITIES_BY_CATEGORY[name].some((member) => member === activity),
  );
  if (!category) throw new InputError('unknown-value');
  return category;
}

/** What families look for comes first; the rest keep the table's order. */
export function commonFirst(activities: readonly Activity[]): Activity[] {
  const common = COMMON_ACTIVITIES.filter((activity) => activities.includes(activity));
  return [...new Set([...common, ...activities])];
}

/** The sixty rows of one month, indexed by the day's `pillarIndex`. */
export function getMonthActivities(month: Pillar): readonly DayActivities[] {
  const firstIndex = cellIndex(month, PILLARS[0]);
  return CELLS.slice(firstIndex, firstIndex + PILLARS.length);
}
