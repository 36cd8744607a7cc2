import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { convertIcsCalendar } from 'ts-ics';
import { calendarFile, type CalendarEvent } from './calendarFile';
import { tableFile } from './tableFile';

const write = (...events: CalendarEvent[]) =>
  calendarFile(events, new Date('2027-01-08T00:20:00Z'));
const read = (text: string) => convertIcsCalendar(undefined, text).events ?? [];

describe('a calendar file', () => {
  it('holds a whole day from its date to the next, with a stable id', () => {
    const event = { id: '嫁娶-2027-12-31', title: '宜嫁娶', start: '2027-12-31' };
    const [found] = read(write(event));
    expect(found).toMatchObject({
      summary: '宜嫁娶',
      start: { type: 'DATE', date: new Date('2027-12-31') },
      end: { type: 'DATE', date: new Date('2028-01-01') },
    });
    expect(read(calendarFile([event], new Date(0)))[0].uid).toBe(found.uid);
  });

  it('writes a time with no zone, even one that summer time skips', () => {
    expect(write({ id: 'a', title: 'a', start: '2027-03-14T02:30' })).toContain(
      '\r\nDTSTART:20270314T023000\r\n',
    );
  });

  it.each([
    [420, 'PT7H'],
    [-1020, '-PT17H'],
    [0, 'PT0S'],
  ])('sets an alarm at %i minutes', (alarmMinutes, trigger) => {
    const text = write({ id: 'a', title: 'a', start: '2027-01-08', alarmMinutes });
    expect(read(text)[0].alarms).toHaveLength(1);
    expect(text).toContain(`\r\nTRIGGER:${trigger}\r\n`);
  });

  it.each(['=1+1', '王, 李; 陳', 'a\\b', '一\n二', '👵🏻𠮷'.repeat(30)])(
    'keeps %j as text',
    (name) => {
      const events = read(write({ id: name, title: name, description: name, start: '2027-01-08' }));
      expect(events).toMatchObject([{ summary: name, description: name }]);
    },
  );

  it('lets no line break start a property', () => {
    const text = write({
      id: 'a\r\nURL:x',
      title: 'a\rLOCATION:x\r\nSTATUS:CANCELLED\0',
      start: '2027-01-08',
    });
    expect(text).not.toMatch(/^(URL|LOCATION|STATUS)/m);
    expect(read(text)[0].summary).toBe('a\nLOCATION:x\nSTATUS:CANCELLED');
  });

  it('folds lines at 75 bytes', () => {
    const lines = write({
      id: 'a',
      title: '吉'.repeat(200),
      description: 'x'.repeat(300),
      start: '2027-01-08',
    }).split('\r\n');
    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  });
});

describe('a table file', () => {
  const readBack = (rows: (string | number)[][]) =>
    parse(Buffer.from(tableFile(rows)), { bom: true });

  it('starts with the mark by which Excel knows UTF-8', () => {
    expect([...Buffer.from(tableFile([['宜']])).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '＝1', '=1\n+1'])(
    'keeps %j from being a formula',
    (name) => {
      expect(readBack([[name]])).toEqual([[`'${name}`]]);
    },
  );

  it('leaves a negative score a number', () => {
    expect(readBack([[-3]])).toEqual([['-3']]);
  });

  it('keeps commas, quotes, line breaks and Chinese', () => {
    const cell = fc
      .string({ unit: fc.constantFrom(',', '"', '\n', '\r', ';', '雯', '𠮷', ' ', '=') })
      .map((rest) => `小${rest}`);
    fc.assert(
      fc.property(fc.array(fc.tuple(cell, cell), { minLength: 1 }), (rows) => {
        expect(readBack(rows)).toEqual(rows);
      }),
      { seed: 5 },
    );
  });
});
