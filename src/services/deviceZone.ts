import { getCalendars } from 'expo-localization';
import { DateTime } from 'luxon';

/** A zone name for luxon. It is read from the OS on each call, because Hermes caches its own zone. */
export function getDeviceZone(): string {
  const zoneName = getCalendars()[0].timeZone ?? 'system';
  return DateTime.now().setZone(zoneName).isValid ? zoneName : 'system';
}
