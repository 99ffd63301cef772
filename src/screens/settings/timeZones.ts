import { rawTimeZones } from '@vvo/tzdb';
import { fold } from '../../domain/folding';

export type ZoneChoice = {
  /** Its IANA name, then other names for the same clock. */
  names: string[];
  city: string;
  region: string;
  searchText: string;
};

/** `America/New_York` is `New York`. */
function cityOf(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}

function choiceOf(
  name: string,
  zone = rawTimeZones.find(({ group }) => group.includes(name)),
): ZoneChoice {
  const {
    group = [],
    mainCities = [],
    countryName,
    alternativeName,
    abbreviation,
  } = zone ?? {};
  const region = [countryName, alternativeName].filter(Boolean).join(', ');
  return {
    names: [name, ...group],
    city: cityOf(name),
    region,
    searchText: fold(
      [name, region, abbreviation, ...mainCities, ...group.map(cityOf)].join(
        ' ',
      ),
    ),
  };
}

/** Every zone from west to east, after the ones in `first`. Hermes cannot list zones itself. */
export function listTimeZones(first: string[]): ZoneChoice[] {
  const pinned = [...new Set(first)].map(name =>
    choiceOf(
      name,
      rawTimeZones.find(zone => zone.name === name),
    ),
  );
  const others = rawTimeZones.filter(
    zone => !pinned.some(({ city }) => city === cityOf(zone.name)),
  );
  return [...pinned, ...others.map(zone => choiceOf(zone.name, zone))];
}
