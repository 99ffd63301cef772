import { rawTimeZones } from '@vvo/tzdb';
import { isTimeZone } from '../domain/time';
import { phoneTimeZone } from './formatTime';

/** A name for the zone that this phone knows. A teammate's may say Kyiv or Kolkata where it says Kiev or Calcutta. */
export function knownTimeZone(name: string): string {
  if (isTimeZone(name)) {
    return name;
  }
  const zone = rawTimeZones.find(({ group }) => group.includes(name));
  return zone?.group.find(isTimeZone) ?? phoneTimeZone();
}
