import { Converter } from 'opencc-js';

/** Where the pattern matches one character of the source, it is written as given. */
type Reading = readonly [pattern: RegExp, character: string];

/** Every place in these texts where a character's commonest Traditional form is the wrong one. */
const TRADITIONAL_READINGS: Reading[] = [
  // Two words share one Simplified character.
  [/云(?=[何承为])|(?<=菩萨)云/g, '云'],
  [/(?<![死起])尸/g, '尸'],
  [/于(?=阗)/g, '于'],
  [/(?<=帝)后/g, '后'],
  [/(?<![返其房此楼母毗舍])舍(?![宅梨利舍])/g, '捨'],
  [/(?<=[毫毛垂])发/g, '髮'],
  [/(?<=若)干/g, '干'],
  [/(?<!若)干/g, '乾'],
  [/回(?![视首])/g, '迴'],
  [/采(?=女)/g, '采'],
  [/(?<=缯|五色)彩/g, '綵'],
  [/(?<=鱼)游/g, '游'],
  [/里/g, '里'],
  [/系/g, '繫'],
  [/谷/g, '穀'],
  [/辟/g, '辟'],
  [/咸/g, '咸'],
  [/凶/g, '凶'],
  [/熏/g, '熏'],
  [/赞/g, '讚'],
  [/闲/g, '閑'],
  [/冢/g, '塚'],
  [/踊/g, '踊'],
  // The forms and quotation marks of the Traditional sources.
  [/叹/g, '歎'],
  [/痴/g, '癡'],
  [/钵/g, '鉢'],
  [/湿/g, '濕'],
  [/并/g, '并'],
  [/“/g, '「'],
  [/”/g, '」'],
  [/‘/g, '『'],
  [/’/g, '』'],
];

const SIMPLIFIED_READINGS: Reading[] = [
  // Sanskrit names keep the character that gives their sound.
  [/乾(?=[闼闥陀])/g, '乾'],
  [/蔔/g, '蔔'],
  [/吒/g, '吒'],
  // Their Simplified forms are in almost no font.
  [/絺/g, '絺'],
  [/嚧/g, '嚧'],
  [/鈇/g, '鈇'],
  [/「/g, '“'],
  [/」/g, '”'],
  [/『/g, '‘'],
  [/』/g, '’'],
];

/**
 * OpenCC is asked about one character at a time: its word lists are of modern prose, and find
 * words across the boundaries of classical ones.
 */
function converter(usual: (text: string) => string, readings: Reading[]): (text: string) => string {
  return (text) => {
    const chosen = new Map(
      readings.flatMap(([pattern, character]) =>
        Array.from(text.matchAll(pattern), (match) => [match.index, character] as const),
      ),
    );
    return text.replace(/./gu, (character, at: number) => chosen.get(at) ?? usual(character));
  };
}

export const toTraditional = converter(Converter({ from: 'cn', to: 'tw' }), TRADITIONAL_READINGS);
export const toSimplified = converter(Converter({ from: 't', to: 'cn' }), SIMPLIFIED_READINGS);
