import { DateTime } from 'luxon';
import { addDays } from '../calendar';
import { range } from '../numbers';
import { instantsIn } from '.';

it.each([
  ['an ordinary morning', 'Asia/Taipei', '2025-01-28T07:00', '2025-01-27T23:00Z'],
  [
    'a skipped time, as the gap ends',
    'America/Los_Angeles',
    '2024-03-10T02:30',
    '2024-03-10T10:00Z',
  ],
  ['the minute before a gap', 'America/Los_Angeles', '2024-03-10T01:59', '2024-03-10T09:59Z'],
  ['the morning after a gap', 'America/Los_Angeles', '2024-03-10T07:00', '2024-03-10T14:00Z'],
  [
    'a repeated time, the first time round',
    'Europe/Berlin',
    '2025-10-26T02:30',
    '2025-10-26T00:30Z',
  ],
  ['the morning after a repeat', 'Europe/Berlin', '2025-10-26T07:00', '2025-10-26T06:00Z'],
  ['a half-hour gap', 'Australia/Lord_Howe', '2025-10-05T02:10', '2025-10-04T15:30Z'],
])('places %s', (_, zone, clock, utc) => {
  expect(new Date(instantsIn(zone)(clock))).toEqual(new Date(utc));
});

it.each(['America/Santiago', 'Africa/Casablanca', 'Pacific/Auckland', 'Europe/London'])(
  'agrees with luxon on every morning of a year in %s',
  (zone) => {
    const mornings = range(0, 365).map((day) => `${addDays('2025-01-01', day)}T07:00`);
    expect(mornings.map(instantsIn(zone))).toEqual(
      mornings.map((clock) => DateTime.fromISO(clock, { zone }).toMillis()),
    );
  },
);
