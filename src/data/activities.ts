/** The 111 things that an almanac day can be good or bad for. */
// prettier-ignore
export const ACTIVITIES_BY_CATEGORY = {
  marriage: [
    '嫁娶', '納采', '訂盟', '問名', '納婿', '歸寧', '合帳',
  ],
  home: [
    '入宅', '移徙', '安床', '安門', '作灶', '分居', '掃舍', '進人口',
  ],
  worship: [
    '祭祀', '祈福', '求嗣', '開光', '塑繪', '齋醮', '酬神', '造廟', '謝土', '出火',
    '安香', '普渡', '解除', '沐浴',
  ],
  business: [
    '開市', '交易', '立券', '納財', '掛匾', '置產', '開倉', '出貨財', '僱傭', '安機械',
    '造車器', '造船', '經絡',
  ],
  building: [
    '動土', '修造', '起基', '定磉', '豎柱', '上樑', '作樑', '開柱眼', '架馬', '蓋屋',
    '合脊', '修門', '拆卸', '破屋', '壞垣', '補垣', '修飾垣牆', '塞穴', '開廁', '造倉',
    '造橋', '築堤', '平治道塗', '開池', '開渠', '掘井', '放水', '安碓磑',
  ],
  daily: [
    '出行', '乘船', '赴任', '入學', '習藝', '會親友', '冠笄', '裁衣', '理髮', '整手足甲',
    '雕刻', '詞訟',
  ],
  health: [
    '求醫', '治病', '針灸', '探病',
  ],
  farming: [
    '栽種', '伐木', '牧養', '納畜', '造畜椆棲', '教牛馬', '捕捉', '畋獵', '取漁', '結網',
    '割蜜', '斷蟻',
  ],
  funeral: [
    '安葬', '破土', '入殮', '移柩', '行喪', '成服', '除服', '啟攢', '修墳', '立碑',
    '開生墳', '合壽木', '歸岫',
  ],
} as const;

export type ActivityCategory = keyof typeof ACTIVITIES_BY_CATEGORY;
export type Activity = (typeof ACTIVITIES_BY_CATEGORY)[ActivityCategory][number];
/** Printed among the activities, but each speaks of the whole day. */
export type Marker = '諸事不宜' | '餘事勿取';

/** What families ask about, most often first. Model-labelled. */
// prettier-ignore
export const COMMON_ACTIVITIES: readonly Activity[] = [
  '嫁娶', '納采', '訂盟', '開市', '交易', '立券', '納財', '入宅', '移徙', '出行',
  '安床', '開光', '祭祀', '祈福', '求嗣', '動土', '修造', '置產', '安葬', '理髮',
];
