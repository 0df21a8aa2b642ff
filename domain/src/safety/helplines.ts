import regions from '../../data/safety/helplines.json';

interface CallContact {
  /** The digits as the service prints them. */
  displayNumber: string;
  url: string;
}

interface TextContact extends CallContact {
  /** The word that the first message must contain. url prefills it. */
  keyword: string | null;
}

export interface Helpline {
  name: string;
  call: CallContact | null;
  text: TextContact | null;
}

export interface HelplineRegion {
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string;
  name: string;
  /** In order of preference. The first always takes calls. */
  helplines: readonly Helpline[];
}

/** Sorted by name. */
export const HELPLINE_REGIONS: readonly HelplineRegion[] = regions;

export const HELPLINE_DIRECTORY = { name: 'findahelpline.com', url: 'https://findahelpline.com' };

/** Returns null for a regionCode that is not in the table; HELPLINE_DIRECTORY covers those. */
export function findHelplineRegion(regionCode: string | null): HelplineRegion | null {
  return HELPLINE_REGIONS.find((region) => region.regionCode === regionCode?.toUpperCase()) ?? null;
}
