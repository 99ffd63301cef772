import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import {
  DAY_MS,
  dayOf,
  HOUR_MS,
  MINUTE_MS,
  nextMidnight,
} from '../../../../src/domain/time';
import type { Server } from '../../server';
import type { Allowance } from '../contract';
import { PlatformError, ReadingPaused } from '../errors';

const QUOTA_TIME_ZONE = 'America/Los_Angeles';
/** Routine reading stops here, which leaves the rest for replies. */
const ROUTINE_SHARE = 0.8;
/** A channel draws several units at once, so that the one shared document is seldom written. */
const UNITS_PER_DRAW = 10;
const USUAL_GAP_MS = 15 * MINUTE_MS;
const LONGEST_GAP_MS = 2 * HOUR_MS;

/** Essential calls, such as replying and signing in, may use the reserve. */
export type Purpose = 'routine' | 'essential';

type Ledger = { drawn: number; isExhausted: boolean };

/** One channel's use of the daily quota that all users share. */
export function youtubeQuota(
  server: Server,
  allowance: Allowance = { day: '', units: 0 },
) {
  const { clock, youtubeDailyUnits } = server;
  const limits = {
    routine: Math.floor(youtubeDailyUnits * ROUTINE_SHARE),
    essential: youtubeDailyUnits,
  };
  const today = () => dayOf(clock.now(), QUOTA_TIME_ZONE);
  const resetsAt = () => nextMidnight(clock.now(), QUOTA_TIME_ZONE);
  const ledgerRef = () =>
    server.db.collection('quotas').doc(`youtube-${today()}`);
  const usedUp = () =>
    new PlatformError(
      'rateLimited',
      'YouTube’s daily quota is used up.',
      resetsAt(),
    );
  let known: Ledger | undefined;
  let spent = 0;
  let hasDrawn = false;

  async function read(): Promise<Ledger> {
    return (known = {
      drawn: 0,
      isExhausted: false,
      ...(await ledgerRef().get()).data(),
    });
  }

  function write(fields: object) {
    return ledgerRef().set(
      { ...fields, expireAt: Timestamp.fromMillis(clock.now() + 30 * DAY_MS) },
      { merge: true },
    );
  }

  async function draw(needed: number, purpose: Purpose): Promise<void> {
    const left = limits[purpose] - (await read()).drawn;
    if (left < needed) {
      throw purpose === 'routine'
        ? new ReadingPaused(
            'What is left of YouTube’s daily quota is kept for replies.',
            resetsAt(),
          )
        : usedUp();
    }
    const units =
      purpose === 'routine'
        ? Math.min(left, Math.max(needed, UNITS_PER_DRAW))
        : needed;
    await write({ drawn: FieldValue.increment(units) });
    allowance.units += units;
    hasDrawn = true;
  }

  return {
    /** Books a call before it is made, since a failed one costs too. */
    async spend(units: number, purpose: Purpose): Promise<void> {
      const day = today();
      if (allowance.day !== day) {
        Object.assign(allowance, { day, units: 0 });
      }
      if ((known ?? (await read())).isExhausted) {
        throw usedUp();
      }
      if (allowance.units < units) {
        await draw(units - allowance.units, purpose);
      }
      allowance.units -= units;
      spent += units;
    },

    spent: () => spent,
    hasDrawn: () => hasDrawn,

    /** Google's word beats the ledger's, and pauses every channel. */
    async markExhausted(): Promise<PlatformError> {
      await write({ isExhausted: true });
      return usedUp();
    },

    /** No gap while the quota keeps pace with the day, and ever longer ones as it falls behind. */
    async shortestGap(): Promise<number> {
      const { drawn, isExhausted } = known ?? (await read());
      const untilReset = resetsAt() - clock.now();
      const pace = (1 - drawn / limits.routine) / (untilReset / DAY_MS);
      // With nothing left, the next call is refused and says when syncing resumes.
      if (
        pace >= 0.9 ||
        isExhausted ||
        (drawn >= limits.routine && allowance.units === 0)
      ) {
        return 0;
      }
      return Math.min(
        LONGEST_GAP_MS,
        USUAL_GAP_MS * Math.max(1, 0.5 / Math.max(0, pace)),
      );
    },
  };
}

export type YoutubeQuota = ReturnType<typeof youtubeQuota>;
