import { isKind } from '../errors';

/** What the rotation may spend after each reread. A page of 100 threads costs at least 1. */
const UNITS_PER_TURN = 5;

/** A slow, endless pass over the threads that rereads do not reach. */
export type Rotation = {
  /** Where the last reread stopped, and so where a pass begins. */
  startToken?: string;
  pageToken?: string;
  /** What is left of this turn. An overspend is taken from the next ones. */
  units: number;
};

export function withNewTurn(rotation: Rotation, startToken: string): Rotation {
  return {
    startToken,
    pageToken: rotation.pageToken ?? startToken,
    units: Math.min(0, rotation.units) + UNITS_PER_TURN,
  };
}

/** Each page comes with the state to resume from once that page is stored. */
export async function* takeTurn<Page>(
  from: Rotation,
  read: (
    pageToken: string,
  ) => Promise<{ page: Page; nextPageToken?: string; cost: number }>,
): AsyncGenerator<{ page?: Page; rotation: Rotation }> {
  const { startToken } = from;
  let { pageToken, units } = from;
  while (pageToken && units > 0) {
    const asked = pageToken;
    const { page, nextPageToken, cost } = await read(asked).catch(error => {
      if (!isKind(error, 'refused')) {
        throw error;
      }
      // The kept token has expired, so the pass begins again.
      return {
        page: undefined,
        nextPageToken: asked === startToken ? undefined : startToken,
        cost: 1,
      };
    });
    pageToken = nextPageToken;
    units -= cost;
    yield { page, rotation: { startToken, pageToken, units } };
  }
}
