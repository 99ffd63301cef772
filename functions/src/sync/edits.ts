import isEqual from 'fast-deep-equal';
import { FieldValue } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import type { IncomingItem } from '../../../src/domain/records/inboxItem';

const MAX_TEXT_LENGTH = 20_000;
/** A full page of these still fits in one Firestore batch. */
const MAX_ENTRY_BYTES = 90_000;

/** Firestore drops undefined fields, so they must not count as a difference. */
function asStored(value: unknown): unknown {
  return typeof value === 'object' ? JSON.parse(JSON.stringify(value)) : value;
}

/** Only what the platform decides, so a sync never undoes what a user did. */
export function editsTo<Field extends keyof IncomingItem>(
  stored: IncomingItem,
  fetched: Pick<IncomingItem, NoInfer<Field>>,
  fields: readonly Field[],
): Record<string, unknown> {
  return Object.fromEntries(
    fields
      .filter(field => !isEqual(stored[field], asStored(fetched[field])))
      .map(field => [field, fetched[field] ?? FieldValue.delete()]),
  );
}

/** One entry too large for Firestore would fail its whole page, on every sync. */
export function storable<Entry extends { text: string }>(
  entries: Entry[],
): Entry[] {
  return entries.flatMap(whole => {
    const entry =
      whole.text.length > MAX_TEXT_LENGTH
        ? {
            ...whole,
            text: `${whole.text
              .slice(0, MAX_TEXT_LENGTH)
              .replace(/\p{Surrogate}$/u, '')}…`,
          }
        : whole;
    if (Buffer.byteLength(JSON.stringify(entry)) > MAX_ENTRY_BYTES) {
      warn('Skipped an oversized entry');
      return [];
    }
    return [entry];
  });
}
