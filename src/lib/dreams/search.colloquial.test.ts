import { searchDreams } from './search';

const getKeywords = (query) => searchDreams(query).map((entry) => entry.keyword);

describe('recall', () => {
  it.each([
    ['𨋢', '電梯'],
    ['發夢部𨋢壞咗', '電梯故障'],
    ['發夢結咗婚', '結婚'],
    ['以前嘅男朋友', '前任'],
  ])('matches the Cantonese %s to %s', (query, expectedKeyword) => {
    expect(getKeywords(query)[0]).toBe(expectedKeyword);
  });

  it.each([
    ['夢到換了一個工作', '辭職'],
    ['梦见开了个店', '開店做生意'],
    ['夢到打了一場球', '比賽打球'],
  ])('matches the split verb-object phrase %s to %s', (query, expectedKeyword) => {
    expect(getKeywords(query)[0]).toBe(expectedKeyword);
  });

  it.each([
    ['梦见办白事', '葬禮'],
    ['梦到自己怀了二胎', '懷孕'],
    ['梦见死去的战友', '已故的朋友'],
    ['夢到走了二十年的阿爸', '已故的父母'],
    ["dad's been gone ten years", '已故的父母'],
    ['we tied the knot', '結婚'],
  ])('matches the paraphrase %s to %s', (query, expectedKeyword) => {
    expect(getKeywords(query)[0]).toBe(expectedKeyword);
  });
});

describe('precision', () => {
  it.each([
    ['和媽媽走了很久', '已故的父母'],
    ['媽媽的眼鏡不見了', '與家人走散'],
    ['田里长满了草', '官員'],
    ['夢見工人', '面試'],
    ['an old man', '爸爸'],
    ['he gave me a lift', '電梯'],
  ])('does not match %s to %s', (query, excludedKeyword) => {
    expect(getKeywords(query)).not.toContain(excludedKeyword);
  });

  it.each([
    '我考慮了很久還是沒有答案',
    '這樣太浪費時間了',
    '他說話很浪漫',
    '最近資金周轉不過來',
    '我打了一個哈欠',
    '他鼓勵我繼續努力',
    '這件事讓人很沮喪',
    '遙控的電池該換了',
    '他老是針對我',
    '王小姐明天下午到',
    '我渴望自由',
    '這個方案還要再研究一下',
    '大家的意見不太一致',
    '他的態度一向很認真',
    '天氣預報不太準',
    '今天是星期三',
    '我對這個結果很滿意',
    '請把音量調小一點',
    '他在新加坡住了十年',
    '這只是一個小問題',
    '这个条件我不能接受',
    '那场面真是热闹',
    '他个子很高',
    '我们之间有点差距',
    '三年级的时候我很内向',
    '我觉得有点吃亏',
    '他的经验比较丰富',
    '事情发展得很顺利',
    '明天的安排还没定',
    '这是基本的礼貌',
    '我对他的印象不错',
    '大概需要半个小时',
    '他总是发牢骚',
    '这份草稿要改',
    '后来就没有下文了',
    '我一点儿也不着急',
    '他突然改变了主意',
    '这种情况很少见',
    '佢今日好忙',
    '我唔知點解會咁',
    '你哋幾時得閒',
    '呢件事好麻煩',
    'I was a bit confused by it all',
    'a number of things went on',
    'we booked it for next Tuesday',
    'she waved and said nothing',
    'it took a long time to decide',
    'that is beside the point',
    'he has a good sense of humour',
    'the plan changed at the last minute',
    "I can't really explain it",
    'everything seemed perfectly normal',
    'it was a matter of principle',
    'they kept changing the subject',
    'let me know what you think',
    'on the other hand it makes sense',
    'the deal is still on the cards',
    'she tends to take things personally',
    'it all happened so quickly',
    'we ran out of ideas',
    '我必须早点决定',
    '那是以後的事',
    '他很明白事理',
    'what does it mean',
    'I was puzzled by it',
    'I could not make out the words',
    'it happened two times',
  ])('returns no entry for the unrelated sentence %s', (query) => {
    expect(getKeywords(query)).toEqual([]);
  });
});
