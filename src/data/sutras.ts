export const SUTRA_IDS = [
  'diamond',
  'heart',
  'universal-gate',
  'ksitigarbha',
  'medicine-buddha',
  'amitabha',
  'lankavatara',
  'great-compassion',
  'forty-two',
] as const;

export type SutraId = (typeof SUTRA_IDS)[number];

/** Forms that keyboards offer, with the form that these editions print. */
export const PRINTED_FORMS: Readonly<Record<string, string>> = {
  着: '著',
  爲: '為',
  衆: '眾',
  説: '說',
  呪: '咒',
  嘆: '歎',
  贊: '讚',
  缽: '鉢',
  挂: '罣',
  掛: '罣',
  侄: '姪',
  嗔: '瞋',
  祗: '祇',
  閒: '閑',
  溼: '濕',
  踴: '踊',
  並: '并',
  麽: '麼',
  毘: '毗',
  淫: '婬',
  薰: '熏',
  熏: '薰',
  唯: '惟',
  惟: '唯',
};
