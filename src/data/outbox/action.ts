import * as v from 'valibot';
import type { InputOf, RouteName } from '../../domain/contract';
import { ProblemSchema } from '../../domain/errors';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
} from '../../domain/records/collections';

const FieldsSchema = v.record(v.string(), v.unknown());
const CollectionNameSchema = v.picklist(COLLECTION_NAMES);

/** How an action looks on top of the copy until the server has it. */
const EffectSchema = v.object({
  collection: CollectionNameSchema,
  ids: v.array(v.string()),
  /** Shown while the copy has no such record. */
  create: v.optional(FieldsSchema),
  patch: v.optional(FieldsSchema),
  /** The patch applies only to records with these values, or unless they have these. */
  only: v.optional(FieldsSchema),
  unless: v.optional(FieldsSchema),
  remove: v.optional(v.boolean()),
});
export type Effect = v.InferOutput<typeof EffectSchema>;

const WriteSchema = v.object({
  kind: v.literal('write'),
  collection: CollectionNameSchema,
  documentId: v.string(),
  /** The fields as the user saw them. Null for a new document. */
  base: v.nullable(FieldsSchema),
  /** Null deletes. */
  changes: v.nullable(FieldsSchema),
});
export type Write = v.InferOutput<typeof WriteSchema>;

export const ActionSchema = v.object({
  id: v.string(),
  workspaceId: v.string(),
  /** Actions with the same key are replayed in order. */
  recordKey: v.string(),
  /** What the outbox view calls it. With none it is not listed, and is dropped if refused. */
  label: v.optional(v.string()),
  /** The user's words, shown again if it fails. */
  text: v.optional(v.string()),
  operation: v.variant('kind', [
    v.object({
      kind: v.literal('call'),
      route: v.string(),
      input: v.unknown(),
    }),
    WriteSchema,
  ]),
  effects: v.array(EffectSchema),
  effectsIfFailed: v.optional(v.array(EffectSchema)),
  /** It speaks in the creator's name, so its retries and its confirmation run out. */
  isSend: v.optional(v.boolean()),
  order: v.number(),
  confirmedAt: v.number(),
  failures: v.number(),
  /** Whether the server may have received it. */
  hasLeft: v.boolean(),
  /** Set once it has failed and waits for the user. */
  problem: v.optional(ProblemSchema),
});
export type Action = v.InferOutput<typeof ActionSchema>;

export type NewAction = Omit<
  Action,
  'id' | 'order' | 'confirmedAt' | 'failures' | 'hasLeft' | 'problem'
> & { id?: string };

export function call<Name extends RouteName>(
  route: Name,
  input: InputOf<Name>,
): Action['operation'] {
  return { kind: 'call', route, input };
}

export function patched<Name extends CollectionName>(
  collection: Name,
  ids: string[],
  patch: Partial<RecordOf<Name>>,
): Effect {
  return { collection, ids, patch };
}

export function created<Name extends CollectionName>(
  collection: Name,
  record: Omit<RecordOf<Name>, 'updatedAt'> & { id: string },
): Effect {
  return { collection, ids: [record.id], create: { ...record, updatedAt: 0 } };
}

export function removed(collection: CollectionName, ids: string[]): Effect {
  return { collection, ids, remove: true };
}

export function visibleEffects(action: Action): Effect[] {
  return action.problem ? action.effectsIfFailed ?? [] : action.effects;
}

function hasValues(record: object, values: object): boolean {
  return Object.entries(values).every(
    ([field, value]) => record[field as keyof object] === value,
  );
}

export function applyEffect<Record extends object>(
  record: Record | undefined,
  { create, patch, only, unless, remove }: Effect,
): Record | undefined {
  if (remove || !record) {
    return create as Record | undefined;
  }
  const applies =
    patch &&
    (!only || hasValues(record, only)) &&
    !(unless && hasValues(record, unless));
  return applies ? { ...record, ...patch } : record;
}
