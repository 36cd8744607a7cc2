import ICAL from 'ical.js';
import { addDays, type IsoDate, type WallClock } from '../calendar';

export interface CalendarEvent {
  /** The same in every export of this event, so that a second import replaces the first. */
  id: string;
  title: string;
  description?: string;
  /** A date is the whole day. A wall clock floats: it is that time wherever the calendar is. */
  start: IsoDate | WallClock;
  /** Minutes after the start (a whole day starts at midnight); negative for before it. */
  alarmMinutes?: number;
}

// RFC 7265, which ical.js escapes and folds.
type Property = [name: string, parameters: object, type: string, value: string];
type Component = [name: string, properties: Property[], components: Component[]];

const TIMED_EVENT_MINUTES = 15;

// A line holds 75 bytes, and ical.js does not count the space that continues one.
ICAL.foldLength = 74;

function property(name: string, type: string, value: string): Property {
  return [name, {}, type, value];
}

/** The format has one line break and no other control character. */
function text(name: string, value: string): Property {
  return property(
    name,
    'text',
    value.replace(/\r\n?/g, '\n').replace(/[^\t\n -~\xa0-\uffff]/g, ''),
  );
}

function minutes(name: string, count: number): Property {
  return property(name, 'duration', ICAL.Duration.fromSeconds(count * 60).toString());
}

function span(start: CalendarEvent['start']): Property[] {
  if (!start.includes('T')) {
    return [property('dtstart', 'date', start), property('dtend', 'date', addDays(start, 1))];
  }
  return [
    property('dtstart', 'date-time', start.padEnd(19, ':00')),
    minutes('duration', TIMED_EVENT_MINUTES),
  ];
}

function alarms({ alarmMinutes, title }: CalendarEvent): Component[] {
  if (alarmMinutes === undefined) return [];
  const trigger = minutes('trigger', alarmMinutes);
  return [['valarm', [text('action', 'DISPLAY'), text('description', title), trigger], []]];
}

/** The text of an .ics file. Reach it by `import()`: its library is large. */
export function calendarFile(events: readonly CalendarEvent[], madeAt: Date): string {
  const stamp = property('dtstamp', 'date-time', `${madeAt.toISOString().slice(0, 19)}Z`);
  const entries = events.map((event): Component => {
    const properties = [
      text('uid', `${encodeURIComponent(event.id)}@sinan`),
      stamp,
      ...span(event.start),
      text('summary', event.title),
      ...(event.description ? [text('description', event.description)] : []),
      text('transp', 'TRANSPARENT'),
    ];
    return ['vevent', properties, alarms(event)];
  });
  const header = [text('version', '2.0'), text('prodid', '-//Sinan//Almanac//EN')];
  return ICAL.stringify(['vcalendar', header, entries]);
}
