import {
  dayPillar,
  lunarMonthOf,
  monthPillar,
  pillarIndex,
  PILLARS,
  supportedDay,
  termAfter,
  termOfDay,
  wallClockParts,
  yearPillar,
  type DayNumber,
  type IsoDate,
  type Pillar,
  type Sign,
  type SolarTerm,
  type WallClock,
} from '../calendar';
import type { Direction } from '../directions';
import { activitiesOf, type DayActivities } from './activities';
import { deitiesOfLunarDay } from './deities';
import {
  clashDirection,
  clashedSign,
  fortuneDirection,
  joyDirection,
  wealthDirection,
} from './directions';
import { fetusSpiritOf, type FetusTaboo } from './fetus';

export interface DayRecord extends DayActivities {
  solarDate: IsoDate;
  lunarYear: number;
  lunarMonth: number;
  lunarDay: number;
  isLeapMonth: boolean;
  lunarMonthLength: number;
  /** From 23:00: the day and month pillars, and all that follows from them, are tomorrow's. */
  turned: boolean;
  yearGZ: Pillar;
  monthGZ: Pillar;
  dayGZ: Pillar;
  wealthDir: Direction;
  joyDir: Direction;
  fortuneDir: Direction;
  clashDir: Direction;
  clashZodiac: Sign;
  fetusSpirit: string;
  fetusTaboos: readonly FetusTaboo[];
  /** Set on the term's own date only. */
  solarTerm?: SolarTerm;
  nextTermDate: IsoDate;
  deityBirthdays: string[];
}

/** Indexed by `pillarIndex`. */
const FIELDS_BY_DAY_PILLAR = PILLARS.map((pillar) => ({
  wealthDir: wealthDirection(pillar),
  joyDir: joyDirection(pillar),
  fortuneDir: fortuneDirection(pillar),
  clashDir: clashDirection(pillar),
  clashZodiac: clashedSign(pillar),
  fetus: fetusSpiritOf(pillar),
}));

function recordOf(date: IsoDate, turned: boolean): DayRecord {
  const day = supportedDay(date);
  const month = lunarMonthOf(day);
  const lunarDay = day - month.firstDay + 1;
  const term = termOfDay(day);
  const monthGZ = monthPillar(turned ? termOfDay(day + 1) : term);
  const dayGZ = dayPillar(turned ? day + 1 : day);
  const { suitable, avoid, nothingElse, poorDay } = activitiesOf(monthGZ, dayGZ);
  const { wealthDir, joyDir, fortuneDir, clashDir, clashZodiac, fetus } =
    FIELDS_BY_DAY_PILLAR[pillarIndex(dayGZ)];

  return {
    solarDate: date,
    lunarYear: month.year,
    lunarMonth: month.month,
    lunarDay,
    isLeapMonth: month.isLeap,
    lunarMonthLength: month.length,
    turned,
    yearGZ: yearPillar(month.year),
    monthGZ,
    dayGZ,
    wealthDir,
    joyDir,
    fortuneDir,
    clashDir,
    clashZodiac,
    fetusSpirit: fetus.printed,
    fetusTaboos: fetus.taboos,
    suitable,
    avoid,
    nothingElse,
    poorDay,
    solarTerm: term.day === day ? term.name : undefined,
    nextTermDate: termAfter(term).date,
    deityBirthdays: deitiesOfLunarDay(month, lunarDay).map(({ name }) => name['zh-Hant']),
  };
}

export function dayRecord(date: IsoDate): DayRecord {
  return recordOf(date, false);
}

/** The almanac at a moment: the stem-branch day begins with the 子 hour, at 23:00. */
export function dayRecordAt(clock: WallClock): DayRecord {
  const { date, hour } = wallClockParts(clock);
  return recordOf(date, hour === 23);
}

/** The day whose pillars a record carries. */
export function pillarDayOf(record: DayRecord): DayNumber {
  return supportedDay(record.solarDate) + Number(record.turned);
}
