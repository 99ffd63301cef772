import * as v from 'valibot';
import { isTimeZone } from '../time';

/** Safe as one segment of a Firestore path. */
export const IdSchema = v.pipe(
  v.string(),
  v.regex(/^(?!__)[\w-]{1,128}$/, 'Not a valid id.'),
);

/** Milliseconds since 1970. */
export const TimeSchema = v.pipe(v.number(), v.finite());

export const TimeZoneSchema = v.pipe(
  v.string(),
  v.maxLength(64),
  v.check(isTimeZone, 'Not a known time zone.'),
);

export const storedFields = { id: v.string(), updatedAt: TimeSchema };
export type Stored = { id: string; updatedAt: number };

/** Fields of a document that its owner's phone writes. */
export const ownedFields = {
  ...storedFields,
  ownerId: v.string(),
  rev: v.number(),
  lastActionId: v.string(),
};
export type Owned = Stored & {
  ownerId: string;
  rev: number;
  lastActionId: string;
};
