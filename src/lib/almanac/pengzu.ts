import { PENGZU_BY_BRANCH, PENGZU_BY_STEM } from '@/data/pengzu';
import { branchIndex, branchOf, stemIndex, stemOf, type Pillar } from '../calendar';

export type PengzuLine = (typeof PENGZU_BY_STEM)[number] | (typeof PENGZU_BY_BRANCH)[number];

export function pengzuOf(day: Pillar): [stem: PengzuLine, branch: PengzuLine] {
  return [PENGZU_BY_STEM[stemIndex(stemOf(day))], PENGZU_BY_BRANCH[branchIndex(branchOf(day))]];
}
