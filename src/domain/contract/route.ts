import * as v from 'valibot';
import { IdSchema } from '../records/common';

export type Route = {
  /** Any signed-in user, or a member or the owner of the input's workspace. */
  access: 'user' | 'member' | 'owner';
  /** What the workspace's owner must be paying for. */
  plan?: 'paid' | 'elite';
  input: v.GenericSchema;
  output: v.GenericSchema;
};

export const NothingSchema = v.object({});

export function inWorkspace<Entries extends v.ObjectEntries>(entries: Entries) {
  return v.object({ workspaceId: IdSchema, ...entries });
}

export function textUpTo(max: number) {
  return v.pipe(
    v.string(),
    v.maxLength(max, `The limit is ${max} characters.`),
  );
}
