import fc from 'fast-check';
import { NOTHING_ON } from '../../../test/support/reminderSamples';
import { range } from '../numbers';
import { buildBackupData, hasAddedEntries, mergeEntries, mergeSettings } from '.';

const DEFAULTS = {
  profiles: { profiles: [] },
  reminders: NOTHING_ON,
  reading: { marks: [], size: null, script: null, showPinyin: null },
  finder: {
    purpose: '嫁娶',
    period: 90,
    weekendsOnly: false,
    order: 'date',
    members: [],
    shortlist: [],
  },
  settings: { theme: 'system', language: 'system', textSize: 'standard', welcomed: false },
  compass: { source: 'orientation' },
  weather: { cityId: null, reading: null },
  player: { repeat: 'off', lastName: null, trackCount: 0 },
};

const createData = (overrides) =>
  buildBackupData((name) => ({ ...DEFAULTS[name], ...overrides[name] }));
const createProfile = (id, label, birthSolar = '1950-05-05') => ({
  id,
  label,
  birthSolar,
  sex: 'female',
  createdAt: '2027-01-01T00:00:00Z',
});
const createCustomDate = (label) => ({ lunarMonth: 3, lunarDay: 23, label });
const createMark = (sutraId, offset, recitations) => ({ sutraId, offset, recitations });
const runEntryMerge = (current, incoming) =>
  mergeEntries(createData(current), createData(incoming), () => 'new-id');
const runSettingsMerge = (current, incoming) =>
  mergeSettings(createData(current), createData(incoming), DEFAULTS);

describe('profiles', () => {
  const mother = createProfile('a', '媽媽');
  const editedMother = createProfile('a', '媽媽', '1950-06-06');
  const aunt = createProfile('b', '阿姨');
  const runProfileMerge = (current, incoming) =>
    runEntryMerge({ profiles: { profiles: current } }, { profiles: { profiles: incoming } });

  it('appends new profiles after those on the device', () => {
    expect(runProfileMerge([mother], [aunt]).data.profiles.profiles).toEqual([mother, aunt]);
  });

  it('does not add a person who was entered on both devices', () => {
    const { data } = runProfileMerge([mother], [{ ...mother, id: 'other' }]);
    expect(data.profiles.profiles).toEqual([mother]);
  });

  it.each([{ label: '母親' }, { birthSolar: '1950-06-06' }, { hourBranch: 3 }, { sex: 'male' }])(
    'keeps both profiles when one id differs by %j',
    (difference) => {
      const { data } = runProfileMerge([mother], [{ ...mother, ...difference }]);
      expect(data.profiles.profiles).toEqual([mother, { ...mother, ...difference, id: 'new-id' }]);
    },
  );

  it('reports the profile that an added one conflicts with', () => {
    expect(runProfileMerge([mother], [editedMother]).added.profiles[0].conflictsWith).toBe(mother);
  });

  it('stops at 50 profiles and reports the rest', () => {
    const current = range(0, 49).map((index) => createProfile(`p${index}`, `家人${index}`));
    const { data, skipped } = runProfileMerge(current, [mother, aunt]);
    expect(data.profiles.profiles).toEqual([...current, mother]);
    expect(skipped.profiles).toEqual([aunt]);
  });

  it("points a finder member at its profile's new id", () => {
    const { data } = runEntryMerge(
      { profiles: { profiles: [mother] } },
      { profiles: { profiles: [editedMother] }, finder: { members: [{ id: 'a', role: 'bride' }] } },
    );
    expect(data.finder.members).toEqual([{ id: 'new-id', role: 'bride' }]);
  });

  it('drops a finder member whose profile is not in the file', () => {
    const { data } = runEntryMerge(
      {},
      { finder: { members: [{ id: 'deleted', role: 'family' }] } },
    );
    expect(data.finder.members).toEqual([]);
  });
});

describe('reminders', () => {
  const runReminderMerge = (current, incoming) =>
    runEntryMerge({ reminders: current }, { reminders: incoming });

  it('stops at 20 custom dates and reports the rest', () => {
    const custom = range(0, 19).map((index) => createCustomDate(`家人${index}`));
    const [first, second] = ['阿公', '阿嬤'].map(createCustomDate);
    const { data, skipped } = runReminderMerge({ custom }, { custom: [custom[0], first, second] });
    expect(data.reminders.custom).toEqual([...custom, first]);
    expect(skipped.customDates).toEqual([second]);
  });

  it('combines the monthly days of both devices', () => {
    const { data } = runReminderMerge(
      { enabled: true, days: [1, 2] },
      { enabled: true, days: [1, 15] },
    );
    expect(data.reminders.days).toEqual([1, 2, 15]);
  });

  it("leaves the device's monthly reminders as they are when the file's are disabled", () => {
    const { data } = runReminderMerge({ enabled: true, days: [2] }, { enabled: false, days: [15] });
    expect(data.reminders).toMatchObject({ enabled: true, days: [2] });
  });

  it("reports the device's disabled days when the file enables reminders", () => {
    const { added } = runReminderMerge(
      { enabled: false, days: [2] },
      { enabled: true, days: [15] },
    );
    expect(added).toMatchObject({ enablesReminders: true, monthlyDays: [2, 15] });
  });
});

describe('reading marks', () => {
  const runMarkMerge = (current, incoming) =>
    runEntryMerge({ reading: { marks: [current] } }, { reading: { marks: [incoming] } }).data
      .reading.marks;

  it("keeps the device's offset and the higher recitation count", () => {
    expect(runMarkMerge(createMark('heart', 20, 3), createMark('heart', 90, 108))).toEqual([
      createMark('heart', 20, 108),
    ]);
  });

  it("takes the file's offset when the device is at the start of the text", () => {
    expect(runMarkMerge(createMark('heart', 0, 7), createMark('heart', 90, 2))).toEqual([
      createMark('heart', 90, 7),
    ]);
  });

  it("keeps the device's last-read text first", () => {
    const marks = runMarkMerge(createMark('heart', 5, 0), createMark('diamond', 9, 0));
    expect(marks.map(({ sutraId }) => sutraId)).toEqual(['heart', 'diamond']);
  });
});

describe('settings', () => {
  it('takes and reports only the settings that differ', () => {
    const { data, changedSettings } = runSettingsMerge(
      { settings: { theme: 'night', language: 'en' } },
      { settings: { theme: 'paper', language: 'en' } },
    );
    expect(data.settings.theme).toBe('paper');
    expect(changedSettings).toEqual(['theme']);
  });

  it('keeps a choice on the device when the file has the default', () => {
    const current = {
      settings: { textSize: 'largest' },
      reminders: { schedule: 'ten' },
      weather: { cityId: 'tw-taipei' },
    };
    expect(runSettingsMerge(current, {})).toEqual({
      data: createData(current),
      changedSettings: [],
    });
  });

  it('does not take device state from the file', () => {
    const incoming = { settings: { welcomed: true }, player: { lastName: 'a.mp3', trackCount: 3 } };
    expect(runSettingsMerge({}, incoming).data).toEqual(DEFAULTS);
  });
});

describe('any two devices', () => {
  const PROPERTY_OPTIONS = { seed: 9, numRuns: 200 };
  const label = fc.nat(70).map(String);
  const profile = fc.tuple(label, label).map(([id, name]) => createProfile(id, name));
  const mark = fc
    .tuple(fc.constantFrom('heart', 'diamond'), fc.nat(2), fc.nat(2))
    .map((fields) => createMark(...fields));
  const device = fc
    .record({
      profiles: fc.record({
        profiles: fc.uniqueArray(profile, { selector: ({ id }) => id, maxLength: 50, size: 'max' }),
      }),
      reminders: fc.record({
        enabled: fc.boolean(),
        days: fc.subarray([1, 15, 2, 16]),
        custom: fc
          .uniqueArray(label, { maxLength: 20, size: 'max' })
          .map((labels) => labels.map(createCustomDate)),
      }),
      reading: fc.record({ marks: fc.uniqueArray(mark, { selector: ({ sutraId }) => sutraId }) }),
    })
    .map(createData);

  let idCount = 0;
  const createId = () => `new-${(idCount += 1)}`;

  it('changes nothing on a second merge', () => {
    const property = fc.property(device, device, (current, incoming) => {
      const first = mergeEntries(current, incoming, createId);
      const second = mergeEntries(first.data, incoming, createId);
      expect(second.data).toEqual(first.data);
      expect(hasAddedEntries(second.added)).toBe(false);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("keeps all of the device's profiles and custom dates", () => {
    const property = fc.property(device, device, (current, incoming) => {
      const { data } = mergeEntries(current, incoming, createId);
      const { profiles } = current.profiles;
      const { custom } = current.reminders;
      expect(data.profiles.profiles.slice(0, profiles.length)).toEqual(profiles);
      expect(data.reminders.custom.slice(0, custom.length)).toEqual(custom);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps profile ids unique', () => {
    const property = fc.property(device, device, (current, incoming) => {
      const { profiles } = mergeEntries(current, incoming, createId).data.profiles;
      expect(new Set(profiles.map(({ id }) => id)).size).toBe(profiles.length);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
