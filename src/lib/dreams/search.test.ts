import fc from 'fast-check';
import { attempt } from '@/lib/errors';
import { LANGUAGES } from '@/lib/language';
import { ALL_DREAMS, wordingsOf } from './entries';
import { searchDreams } from './search';

const keywords = (query) => searchDreams(query).map((entry) => entry.keyword);

describe('a whole sentence', () => {
  it.each([
    '昨晚梦见被蛇咬了',
    '昨晚夢見被蛇咬了',
    '夢到一條大蟒蛇突然咬住我',
    'Last night a snake bit me',
    'Two cobras were biting me',
  ])('puts the scene before its symbol: %s', (query) => {
    expect(keywords(query)).toEqual(['被蛇咬', '蛇']);
  });

  it.each([
    ['梦见自己的牙齿一颗一颗掉下来', '掉牙'],
    ['夢到過世的阿嬤回來看我', '已故的祖父母'],
    ['夢見媽媽過世了，我哭得很傷心', '親人去世'],
    ['梦见没赶上高铁', '趕不上車'],
    ['梦见打死了一条蛇', '打死蛇'],
    ['夢到下了雨', '下雨'],
    ['夢到我騎著馬', '騎馬'],
    ['My teeth were falling out', '掉牙'],
    ['My late grandmother was in the garden', '已故的祖父母'],
    ['I saw my dad, who passed away years ago', '已故的父母'],
    ['my mom died', '親人去世'],
    ['I couldn’t find a restroom', '找不到廁所'],
    ['I could not find a loo', '找不到廁所'],
    ['I lost my job', '失業'],
    ["My sister's wedding", '參加婚禮'],
  ])('reads %s as %s', (query, keyword) => {
    expect(keywords(query)[0]).toBe(keyword);
  });

  it('gives an outcome to the nearest thing', () => {
    expect(keywords('媽媽的狗死了')).toEqual(['寵物離世', '狗', '媽媽']);
  });

  it.each([
    ['我和姐姐看到一只死老鼠', ['死去的動物', '老鼠', '姊妹']],
    ['my mom found a dead bird', ['死去的動物', '鳥', '媽媽']],
    ['my son lost his shoes', ['鞋子不見', '鞋子', '兒子']],
  ])('lets nothing befall a bystander: %s', (query, expected) => {
    expect(keywords(query)).toEqual(expected);
  });

  it.each(['夢見自殺', '梦见我想死', 'I wanted to die', 'I killed myself'])(
    'answers %s with support, and no good omen',
    (query) => {
      expect(searchDreams(query, 'en')).toMatchObject([
        { omen: 'neutral', meaning: expect.stringContaining('helpline') },
      ]);
    },
  );

  it('does not take falling teeth for a fall', () => {
    expect(keywords('my teeth fell out')).toEqual(['掉牙', '牙齒']);
  });

  it('joins the halves of a scene within a sentence only', () => {
    expect(keywords('有一條蛇，後來咬了人')).toContain('被蛇咬');
    expect(keywords('有一條蛇。狗咬了人')).not.toContain('被蛇咬');
  });
});

describe('whole meanings', () => {
  it.each([
    ['火車', '火'],
    ['梦见坐火车', '火'],
    ['火', '火車'],
    ['我馬上就醒了', '馬'],
    ['马上', '馬'],
    ['熊貓', '貓'],
    ['在上海', '大海'],
    ['我花了很多钱', '花'],
    ['穿牛仔褲去西班牙', '牛'],
    ['发现金子', '錢'],
    ['嚇死我了', '死亡'],
    ['catch', '貓'],
    ['a red carpet', '汽車'],
    ['I stared at it', '星星'],
    ['I was training hard', '火車'],
    ['I got fired', '火'],
    ['a hot dog', '狗'],
    ['the sun rose', '玫瑰'],
    ['I fell asleep', '從高處墜落'],
  ])('%s is not %s', (query, keyword) => {
    expect(keywords(keyword)[0]).toBe(keyword);
    expect(keywords(query)).not.toContain(keyword);
  });
});

describe('a single word', () => {
  it.each(['蛇', '夢見蛇', 'I dreamt of snakes'])('leads on to its scenes: %s', (query) => {
    expect(keywords(query)[0]).toBe('蛇');
    expect(keywords(query)).toEqual(expect.arrayContaining(['被蛇咬', '被蛇追']));
  });

  it.each([
    ['rose', '玫瑰'],
    ['信', '書信'],
    ['象', '大象'],
    ['鯉', '鯉魚'],
    ['eleph', '大象'],
  ])('completes %s to %s', (query, keyword) => {
    expect(keywords(query)[0]).toBe(keyword);
  });

  it.each(['計程車', '计程车', '出租車', '出租车', '计程車', ' ＴＡＸＩ ', '計 程\u200b車'])(
    'reads either script, either wording and untidy typing: %s',
    (query) => {
      expect(keywords(query)[0]).toBe('計程車');
    },
  );

  it('answers in the language asked for', () => {
    expect(searchDreams('train', 'zh-Hans')[0].keyword).toBe('火车');
    expect(searchDreams('火车', 'en')[0]).toMatchObject({ keyword: 'Train', category: 'travel' });
  });
});

describe('bad input', () => {
  it.each(['', '   ', '？！', 'x', 'zzqx', '.*', 'a+b', '__proto__', 'constructor', '🙂'])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchDreams(query)).toEqual([]);
    },
  );

  it('takes 500 characters and refuses 501', () => {
    expect(keywords('蛇'.repeat(500))).toEqual(['蛇']);
    expect(keywords('🙂'.repeat(499) + '蛇')[0]).toBe('蛇');
    for (const query of ['蛇'.repeat(501), '🙂'.repeat(501), 'a'.repeat(5_000_000)]) {
      expect(attempt(() => searchDreams(query))).toEqual({ error: 'too-long' });
    }
  });
});

it('finds the same distinct entries whatever the language of the answer', () => {
  const word = fc.constantFrom(...ALL_DREAMS.flatMap((dream) => [...wordingsOf(dream)]));
  const query = fc.array(fc.oneof(word, fc.string({ unit: 'binary' })), { maxLength: 8 });
  fc.assert(
    fc.property(query, (words) => {
      const [ids, ...others] = LANGUAGES.map((language) =>
        searchDreams(words.join(' '), language).map((entry) => entry.id),
      );
      expect(others).toEqual([ids, ids]);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 3 },
  );
});
