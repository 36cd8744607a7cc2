import { pillarIndex, type Pillar } from './cycle';

// prettier-ignore
const NAYIN = [
  '海中金', '爐中火', '大林木', '路旁土', '劍鋒金', '山頭火', '澗下水', '城頭土', '白蠟金', '楊柳木',
  '泉中水', '屋上土', '霹靂火', '松柏木', '長流水', '沙中金', '山下火', '平地木', '壁上土', '金箔金',
  '覆燈火', '天河水', '大驛土', '釵釧金', '桑柘木', '大溪水', '沙中土', '天上火', '石榴木', '大海水',
] as const;
export type Nayin = (typeof NAYIN)[number];

/** 納音: each pair of neighbouring pillars shares one image of an element. */
export function nayinOf(pillar: Pillar): Nayin {
  return NAYIN[pillarIndex(pillar) >> 1];
}
