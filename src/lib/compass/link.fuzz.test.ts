import fc from 'fast-check';
import { createFuzzParam, FUZZ_OPTIONS, prototypeKey } from '../../../test/support/fuzzInputs';
import { readCompassLink } from './link';

const PROFILE = {
  id: 'p1',
  label: '阿嬤',
  birthSolar: '1948-02-05',
  sex: 'female',
  createdAt: '2027-01-02T01:30:00Z',
};
const VALID_VALUES = {
  mode: ['wealth', 'joy', 'clash', 'fetus', 'peach', 'trigram'],
  date: ['2024-02-10', '1900-01-01'],
  sign: [...'鼠牛虎兔龍蛇馬羊猴雞狗豬'],
  profile: ['p1'],
  trigram: [...'乾坎艮震巽離坤兌'],
  target: ['生氣', '天医', '絕命'],
};

const queryEntry = fc.oneof(
  ...Object.entries(VALID_VALUES).map(([name, values]) =>
    fc.tuple(fc.constant(name), createFuzzParam(values)),
  ),
  fc.tuple(prototypeKey, createFuzzParam(['wealth'])),
);
const queryParams = fc.array(queryEntry, { maxLength: 4 }).map(Object.fromEntries);

it('returns a valid selection or names a parameter of the link, for any query', () => {
  const property = fc.property(queryParams, fc.subarray([PROFILE]), (params, profiles) => {
    const link = readCompassLink(params, profiles);
    if ('selection' in link) {
      const { mode, sign, chart, target } = link.selection;
      expect(VALID_VALUES.mode).toContain(mode);
      expect([undefined, ...VALID_VALUES.sign]).toContain(sign);
      expect([undefined, ...VALID_VALUES.trigram]).toContain(chart?.trigram);
      expect(target).toMatch(/^\p{Script=Han}+$/u);
    } else {
      expect(params['unknown' in link ? link.unknown : 'date']).toBeDefined();
    }
  });
  fc.assert(property, FUZZ_OPTIONS);
});
