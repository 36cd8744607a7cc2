import {
  branchOf,
  dayNumber,
  oppositeOf,
  springYearOf,
  termOfDay,
  yearPillar,
  type Pillar,
  type SolarTerm,
} from '../calendar';
import { categoryOf, type Activity, type ActivityCategory } from './activities';
import { pillarDayOf, type DayRecord } from './record';

export type CautionName = '月破' | '歲破' | '四離' | '四絕' | '楊公忌' | '三娘煞' | '月忌' | '鬼月';

export interface Caution {
  name: CautionName;
  level: 'strong' | 'mild';
  concerns: (activity: Activity) => boolean;
  fallsOn: (record: DayRecord) => boolean;
}

const MAJOR_CATEGORIES: readonly ActivityCategory[] = ['marriage', 'home', 'building', 'business'];
const ALSO_MAJOR: readonly Activity[] = ['出行', '赴任'];
const NEVER_MAJOR: readonly Activity[] = ['掃舍', '破屋', '壞垣'];

/** The days of 楊公忌 in lunar months 1 to 12. */
const YANG_GONG_DAYS = [[13], [11], [9], [7], [5], [3], [1, 29], [27], [25], [23], [21], [19]];

function isMajor(activity: Activity): boolean {
  if (NEVER_MAJOR.includes(activity)) return false;
  return ALSO_MAJOR.includes(activity) || MAJOR_CATEGORIES.includes(categoryOf(activity));
}

function isMajorOrFuneral(activity: Activity): boolean {
  return isMajor(activity) || categoryOf(activity) === 'funeral';
}

function opposes(day: Pillar, period: Pillar): boolean {
  return branchOf(day) === oppositeOf(branchOf(period));
}

function eveOf(...names: SolarTerm[]): Caution['fallsOn'] {
  return ({ solarDate }) => {
    const tomorrow = dayNumber(solarDate) + 1;
    const term = termOfDay(tomorrow);
    return term.day === tomorrow && names.includes(term.name);
  };
}

/** 太歲 takes office on the date of 立春, not at the lunar New Year. */
export function springYearPillar(record: DayRecord): Pillar {
  return yearPillar(springYearOf(termOfDay(pillarDayOf(record))));
}

const CAUTIONS: readonly Caution[] = [
  {
    name: '月破',
    level: 'strong',
    concerns: isMajorOrFuneral,
    fallsOn: ({ dayGZ, monthGZ }) => opposes(dayGZ, monthGZ),
  },
  {
    name: '歲破',
    level: 'strong',
    concerns: isMajorOrFuneral,
    fallsOn: (record) => opposes(record.dayGZ, springYearPillar(record)),
  },
  {
    name: '四離',
    level: 'strong',
    concerns: isMajor,
    fallsOn: eveOf('春分', '夏至', '秋分', '冬至'),
  },
  {
    name: '四絕',
    level: 'strong',
    concerns: isMajor,
    fallsOn: eveOf('立春', '立夏', '立秋', '立冬'),
  },
  {
    name: '楊公忌',
    level: 'mild',
    concerns: isMajor,
    fallsOn: ({ isLeapMonth, lunarMonth, lunarDay }) =>
      !isLeapMonth && YANG_GONG_DAYS[lunarMonth - 1].includes(lunarDay),
  },
  {
    name: '三娘煞',
    level: 'mild',
    concerns: (activity) => categoryOf(activity) === 'marriage',
    fallsOn: ({ lunarDay }) => [3, 7, 13, 18, 22, 27].includes(lunarDay),
  },
  {
    name: '月忌',
    level: 'mild',
    concerns: isMajor,
    fallsOn: ({ lunarDay }) => [5, 14, 23].includes(lunarDay),
  },
  { name: '鬼月', level: 'mild', concerns: isMajor, fallsOn: ({ lunarMonth }) => lunarMonth === 7 },
];

/** Folk cautions, strong ones first. They stand beside 宜 and 忌, and never change them. */
export function cautionsOf(record: DayRecord): Caution[] {
  return CAUTIONS.filter((caution) => caution.fallsOn(record));
}
