// In qian. The figures agree with those of magiclen/chinese-lunisolar-calendar.

// prettier-ignore
export const YEAR_QIAN = [
  12,  9,  6,  7, 12,  5,  9,  8,  7,  8, // from 甲子
  15,  9, 16,  8,  8, 19, 12,  6,  8,  7, // from 甲戌
   5, 15,  6, 16, 15,  7,  9, 12, 10,  7, // from 甲申
  15,  6,  5, 14, 14,  9,  7,  7,  9, 12, // from 甲午
   8,  7, 13,  5, 14,  5,  9, 17,  5,  7, // from 甲辰
  12,  8,  8,  6, 19,  6,  8, 16, 10,  7, // from 甲寅
];

export const MONTH_QIAN = [6, 7, 18, 9, 5, 16, 9, 15, 18, 8, 9, 5];

// prettier-ignore
export const DAY_QIAN = [
   5, 10,  8, 15, 16, 15,  8, 16,  8, 16,
   9, 17,  8, 17, 10,  8,  9, 18,  5, 15,
  10,  9,  8,  9, 15, 18,  7,  8, 16,  6,
];

/** 子 to 亥. */
export const HOUR_QIAN = [16, 6, 7, 10, 9, 16, 10, 8, 8, 9, 6, 6];
