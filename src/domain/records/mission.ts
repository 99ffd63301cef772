import * as v from 'valibot';
import { ownedFields, TimeSchema } from './common';

export const MissionSchema = v.object({
  ...ownedFields,
  workspaceId: v.string(),
  /** The day in the workspace's time zone. The id is the owner's, an underscore and this. */
  date: v.string(),
  actions: v.array(
    v.object({ text: v.string(), link: v.string(), done: v.boolean() }),
  ),
  createdAt: TimeSchema,
});
export type Mission = v.InferOutput<typeof MissionSchema>;
