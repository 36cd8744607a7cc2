import { DAY_ACTIVITIES } from '@/data/generated/dayActivities';
import { datesMessages } from '@/locales/dates';
import { NAMES } from '@/locales/names';
import { ACTIVITIES } from '../almanac';
import { LANGUAGES } from '../language';
import {
  isJoint,
  isNeverSuitable,
  newSignMember,
  peopleOf,
  purposeSearch,
  rangeOf,
  synonymsOf,
  typedRangeSchema,
} from '.';

describe('finding a purpose by its words', () => {
  const search = purposeSearch((purpose) =>
    LANGUAGES.map((language) =>
      isJoint(purpose)
        ? datesMessages(language)(`joint.${purpose}`)
        : NAMES[language].activity[purpose],
    ),
  );

  it.each([
    ['結婚', '嫁娶'],
    ['领证', '嫁娶'],
    [' Ｗｅｄｄｉｎｇ ', '嫁娶'],
    ['結 婚', '嫁娶'],
    ['結婚吉日', '嫁娶'],
    ['our wedding day', '嫁娶'],
    ['开业', '開市'],
    ['搬家', '搬家'],
    ['订婚', '訂婚'],
    ['入厝', '入宅'],
    ['買車', '交易'],
    ['撿骨', '啟攢'],
    ['启钻', '啟攢'],
    ['hair', '理髮'],
    ['破土', '破土'],
  ])('puts %s first as %s', (typed, purpose) => {
    expect(search(typed)).toMatchObject({ ambiguous: false });
    expect(search(typed).purposes[0]).toBe(purpose);
  });

  it('asks which is meant by 開工', () => {
    expect(search('开工')).toEqual({ purposes: ['開市', '動土'], ambiguous: true });
  });

  it('finds all 111 by each of their names and synonyms', () => {
    expect(ACTIVITIES).toHaveLength(111);
    for (const activity of ACTIVITIES) {
      for (const language of LANGUAGES) {
        for (const word of [
          NAMES[language].activity[activity],
          ...synonymsOf(activity, language),
        ]) {
          expect(search(word).purposes.slice(0, 3)).toContain(activity);
        }
      }
    }
  });

  it.each(['諸事不宜', '余事勿取', '、', '.*', 'constructor'])('finds nothing for %s', (typed) => {
    expect(search(typed).purposes).toEqual([]);
  });
});

it('knows which activities the table never lists as suitable', () => {
  const listed = new Set(DAY_ACTIVITIES.flatMap(([, , suitable]) => suitable));
  expect(ACTIVITIES.filter(isNeverSuitable)).toEqual(
    ACTIVITIES.filter((activity) => !listed.has(activity)),
  );
});

describe('ranges', () => {
  it('count both ends, and stop where the tables do', () => {
    expect(rangeOf(90, '2027-01-08')).toEqual({ from: '2027-01-08', to: '2027-04-07' });
    expect(rangeOf(90, '2100-12-01')).toEqual({ from: '2100-12-01', to: '2100-12-31' });
    expect(rangeOf(90, '2150-01-01')).toEqual({ from: '2100-12-31', to: '2100-12-31' });
  });

  it('are read as people type them', () => {
    expect(typedRangeSchema.parse({ from: '２０２８／１／１', to: '民國117年12月31日' })).toEqual({
      from: '2028-01-01',
      to: '2028-12-31',
    });
  });

  it.each([
    ['2027-5-2', '2027-5-1', ['to range-reversed']],
    ['2027-1-1', '2028-1-2', ['to range-too-long']],
    ['1899-12-31', '', ['from out-of-range', 'to empty-date']],
  ])('refuse %s to %s at the field', (from, to, faults) => {
    const { error } = typedRangeSchema.safeParse({ from, to });
    expect(error?.issues.map(({ path, message }) => `${path.join()} ${message}`)).toEqual(faults);
  });
});

describe('people', () => {
  it('take their sign from the lunar year, carry no birth date, and go with their profile', () => {
    const profile = {
      id: 'p',
      label: '阿公',
      birthSolar: '1990-01-26',
      sex: 'male',
      createdAt: '',
    } as const;
    const members = [
      { id: 'p', role: 'principal' },
      { id: 'deleted', role: 'family' },
    ] as const;
    expect(peopleOf(members, [profile])).toEqual([
      { id: 'p', label: '阿公', sign: '蛇', birthYear: '己巳', role: 'principal' },
    ]);
  });

  it('can share a bare sign', () => {
    const first = newSignMember('馬', []);
    const people = peopleOf([first, newSignMember('馬', [first])], []);
    expect(people.map(({ ordinal }) => ordinal)).toEqual([1, 2]);
    expect(people[0].id).not.toBe(people[1].id);
  });
});
