import { dayRecord } from '../almanac';
import type { BirthProfile } from '../fortune/profile';
import { aimOf, readCompassLink, type CompassParams } from '.';

const createdAt = '2027-01-01T00:00:00Z';
const FAMILY: BirthProfile[] = [
  { id: 'him', label: '他', birthSolar: '1990-05-20', hourBranch: 6, sex: 'male', createdAt },
  { id: 'her', label: '她', birthSolar: '2000-06-01', hourBranch: 6, sex: 'female', createdAt },
  { id: 'spring', label: '春', birthSolar: '1990-02-04', sex: 'male', createdAt },
];

function aimAt(params: CompassParams, profiles = FAMILY) {
  const link = readCompassLink(params, profiles);
  if (!('selection' in link)) return link;
  return aimOf(link.selection, dayRecord(link.selection.date ?? '2027-01-08'));
}

it.each([
  [{}, 'seek', 'SW'],
  [{ mode: '', date: '', sign: '', profile: '', trigram: '' }, 'seek', 'SW'],
  [{ mode: 'wealth', date: '2024-02-10' }, 'seek', 'NE'],
  [{ mode: ' Wealth', date: '２０２４/2/10' }, 'seek', 'NE'],
  [{ mode: 'joy' }, 'seek', 'S'],
  [{ mode: 'clash', date: '2024-02-10' }, 'avoid', 'S'],
  [{ mode: 'fetus', date: '2024-02-10' }, 'avoid', 'E'],
  [{ mode: 'fetus', date: '2024-02-04' }, 'centre', undefined],
  [{ mode: 'peach' }, 'seek', 'E'],
  [{ mode: 'peach', profile: 'her' }, 'seek', 'W'],
  [{ mode: 'trigram' }, 'seek', 'SE'],
  [{ mode: 'trigram', target: '文昌' }, 'seek', 'NW'],
  [{ mode: 'trigram', target: '文曲' }, 'seek', 'SE'],
  [{ mode: 'trigram', target: '絕命' }, 'avoid', 'SW'],
  [{ mode: 'trigram', profile: 'her', target: '天医' }, 'seek', 'NE'],
  [{ mode: 'trigram', trigram: '离' }, 'seek', 'E'],
  [{ mode: 'trigram', profile: 'him', trigram: '離' }, 'seek', 'SE'],
  [{ mode: 'trigram', profile: 'spring', trigram: '坤' }, 'seek', 'NE'],
  [{ mode: 'trigram', profile: 'spring', trigram: '坤', target: '文昌' }, 'seek', 'W'],
])('aims %j to %s %s', (params, kind, direction) => {
  expect(aimAt(params)).toEqual({ kind, direction });
});

it.each([
  ['猴鼠龍龙', 'W'],
  ['蛇雞鸡牛', 'S'],
  ['虎馬马狗', 'E'],
  ['豬猪兔羊', 'N'],
])('finds the peach blossom of %s in the %s', (signs, direction) => {
  for (const sign of signs)
    expect(aimAt({ mode: 'peach', sign })).toEqual({ kind: 'seek', direction });
});

it.each(['peach', 'trigram'])('guesses no %s for someone it knows nothing about', (mode) => {
  expect(aimAt({ mode }, [])).toEqual({ kind: 'none' });
});

it.each([
  [{ mode: 'luck' }, { unknown: 'mode' }],
  [{ mode: ['joy', 'clash'] }, { unknown: 'mode' }],
  [{ date: '2023-02-29' }, { dateError: 'invalid-date' }],
  [{ date: '2101-01-01' }, { dateError: 'out-of-range' }],
  [{ sign: '貓' }, { unknown: 'sign' }],
  [{ profile: 'gone' }, { unknown: 'profile' }],
  [{ trigram: '中' }, { unknown: 'trigram' }],
  [{ target: '財' }, { unknown: 'target' }],
  [{ trigram: '坎', target: '文昌' }, { unknown: 'target' }],
])('names what is wrong with %j', (params, fault) => {
  expect(aimAt(params)).toEqual(fault);
});
