import { toSimplified, toTraditional } from './convert';

it.each([
  ['云何 动摇云为 光明云 法云地', '云何 動搖云為 光明雲 法雲地'],
  ['尸罗 尸波罗蜜 毗婆尸 死尸 起尸鬼', '尸羅 尸波羅蜜 毗婆尸 死屍 起屍鬼'],
  ['于是 于阗', '於是 于闐'],
  ['然后 帝后', '然後 帝后'],
  ['千里 万余里', '千里 萬餘里'],
  ['舍利 舍宅 房舍 毗舍阇 喜舍 舍离', '舍利 舍宅 房舍 毗舍闍 喜捨 捨離'],
  ['发心 毛发 垂发 毫发', '發心 毛髮 垂髮 毫髮'],
  ['若干 干燥 干消 乾闼婆', '若干 乾燥 乾消 乾闥婆'],
  ['系缚 检系 斗诤 复次', '繫縛 檢繫 鬥諍 復次'],
  ['辟支佛 咸即 谷米 采女 采集', '辟支佛 咸即 穀米 采女 採集'],
  ['赞叹 回向 轮回 回首', '讚歎 迴向 輪迴 回首'],
  ['神咒 怛姪他', '神咒 怛姪他'],
  ['“为众‘计著’”', '「為眾『計著』」'],
])('writes %s in Traditional characters as %s', (simplified, traditional) => {
  expect(toTraditional(simplified)).toBe(traditional);
});

it.each([
  ['乾草 乾陀訶提 乾闥婆', '干草 乾陀诃提 乾闼婆'],
  ['貪著 祇樹 拘絺羅 蘇嚧 那吒', '贪著 祇树 拘絺罗 苏嚧 那吒'],
  ['「為『眾』」', '“为‘众’”'],
])('writes %s in Simplified characters as %s', (traditional, simplified) => {
  expect(toSimplified(traditional)).toBe(simplified);
});
