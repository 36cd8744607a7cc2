import type { Explanation } from '@/components/ui';
import type { Activity, CautionName, DayRecord, Festival } from '@/lib/almanac';
import type { Branch } from '@/lib/calendar';
import type { almanacMessages } from '@/locales/almanac';
import type { Meanings } from '@/locales/meanings';
import type { whyMessages } from '@/locales/why';
import type { Wording } from '@/locales/wording';

export type CalendarTopic = 'lunar' | 'year' | 'month' | 'day' | 'term' | 'deities';
export type DirectionTopic = 'wealth' | 'joy' | 'fortune' | 'clash' | 'fetus';
export type ActivityTopic = 'suitable' | 'avoid';
export type CycleTopic =
  | 'officer'
  | 'path'
  | 'mansion'
  | 'nayin'
  | 'pengzu'
  | 'pardon'
  | 'luckySpirits'
  | 'unluckySpirits'
  | 'hours';

/** Anything on a day's page that can be asked about. */
export type Topic =
  | CalendarTopic
  | DirectionTopic
  | ActivityTopic
  | CycleTopic
  | { activity: Activity }
  | { hour: Branch }
  | { caution: CautionName }
  | { festival: Festival };

export interface Answer extends Explanation {
  title: string;
  /** Words to define, one after another. */
  entries?: { name: string; meaning: string }[];
  hours?: readonly Branch[];
}

export interface Asking {
  record: DayRecord;
  w: Wording;
  t: ReturnType<typeof whyMessages>;
  label: ReturnType<typeof almanacMessages>;
  meanings: Meanings;
  /** The record's pillars in words, which most workings quote. */
  pillars: { month: string; day: string };
}

export type Answers<Name extends string> = Record<Name, (asking: Asking) => Answer>;
