/** A browser's `Date` follows zone changes, so the zone's name, which needs Intl, is not required. */
export function getDeviceZone(): string {
  return 'system';
}
