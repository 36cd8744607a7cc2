/** What each sample of a store must decode to, unless `EXPECTED_RECORDS_BY_SAMPLE` lists it. */
export const EXPECTED_RECORDS = {
  profiles: {
    profiles: [
      {
        birthSolar: '1948-03-21',
        hourBranch: 0,
        lateZi: true,
        sex: 'female',
        id: '5f0c2a6e-8d1b-4c37-9a52-0e6b7d3f1a01',
        label: '阿嬤',
        createdAt: '2027-01-02T01:30:00.000Z',
      },
      {
        birthSolar: '1975-10-05',
        sex: 'male',
        id: 'b71d9c40-2e5a-4f88-8c13-6a4e0f9d2b02',
        label: '爸爸',
        createdAt: '2027-01-02T01:32:00.000Z',
      },
      {
        birthSolar: '2004-02-29',
        hourBranch: 6,
        sex: 'female',
        id: '0c3e7f52-a9b4-4d61-b7e8-1f2a5c8d4e03',
        label: 'Sis 𠮷🌸',
        createdAt: '2027-01-03T12:00:00.000Z',
      },
    ],
  },
  reminders: {
    enabled: true,
    days: [1, 15],
    custom: [
      { lunarMonth: 2, lunarDay: 11, label: '阿嬤', kind: 'birthday' },
      { lunarMonth: 12, lunarDay: 30, label: '阿公', kind: 'memorial' },
      { lunarMonth: 3, lunarDay: 23, label: '回廟還願' },
    ],
    dayBefore: true,
    time: '20:30',
    schedule: 'ten',
    shortMonthEarly: true,
  },
  reading: {
    marks: [
      { sutraId: 'ksitigarbha', offset: 4210, recitations: 3 },
      { sutraId: 'heart', offset: 0, recitations: 108 },
    ],
    size: 28,
    script: 'Hant',
    showPinyin: false,
  },
  finder: {
    purpose: '出行',
    period: { from: '2027-03-01', to: '2027-05-31' },
    weekendsOnly: true,
    order: 'best',
    members: [
      { id: '5f0c2a6e-8d1b-4c37-9a52-0e6b7d3f1a01', role: 'principal' },
      { id: '馬1', sign: '馬', role: 'family' },
    ],
    shortlist: [{ purpose: '出行', date: '2027-03-20' }],
  },
  settings: { theme: 'paper', language: 'zh-Hant', textSize: 'large', welcomed: true },
  compass: { source: 'accelMag' },
  weather: {
    cityId: 'tw-taipei',
    reading: { cityId: 'tw-taipei', tempC: 16.5, fetchedAt: '2027-01-08T08:05' },
  },
  player: { repeat: 'one', lastName: '大悲咒.mp3', trackCount: 7 },
  boardBlocked: { authors: [{ authorId: 'uid-blocked', authorNick: '路人甲' }] },
  boardDrafts: {
    drafts: {
      post: {
        id: '7a1f4c9e-3b62-4d05-a8c7-9e0d2b5f6a04',
        fields: { title: '請教', body: '第一行\n第二行' },
      },
      '9d2b6e18-4c7a-4f30-b1d5-3a8c0e7f5b05': { fields: { comment: '謝謝分享' } },
    },
  },
  boardPage: {
    posts: [
      {
        id: '9d2b6e18-4c7a-4f30-b1d5-3a8c0e7f5b05',
        authorId: 'uid-author',
        authorNick: '蓮友',
        createdAt: 1799366400000,
        title: '臘八',
        body: '今天煮臘八粥。',
        status: 'visible',
        reportCount: 0,
        needsReview: false,
      },
    ],
    fetchedAt: 1799367600000,
  },
  boardMember: {
    member: {
      uid: 'uid-author',
      email: 'member@example.com',
      nickname: '蓮友',
      isVerified: true,
      isModerator: false,
    },
    hasSignedIn: true,
  },
};

/** Samples with data that an earlier version could not hold. */
export const EXPECTED_RECORDS_BY_SAMPLE = {
  'finder.v2.json': {
    ...EXPECTED_RECORDS.finder,
    members: [
      { id: '5f0c2a6e-8d1b-4c37-9a52-0e6b7d3f1a01', role: 'principal' },
      { id: '馬1', sign: '馬', role: 'family', isExcluded: true },
    ],
  },
};

export const EXPECTED_BACKUP_DATA = {
  profiles: EXPECTED_RECORDS.profiles,
  reminders: EXPECTED_RECORDS.reminders,
  reading: EXPECTED_RECORDS.reading,
  finder: EXPECTED_RECORDS.finder,
  settings: EXPECTED_RECORDS.settings,
  compass: EXPECTED_RECORDS.compass,
  weather: { cityId: 'tw-taipei', reading: null },
  player: { repeat: 'one', lastName: null, trackCount: 0 },
};
