import * as v from 'valibot';
import { ownedFields, TimeSchema } from './common';

const MissionActionSchema = v.object({
  /** `kind:subject` for one that ticks itself off. Any other is ticked by hand. */
  id: v.string(),
  text: v.string(),
  link: v.string(),
  done: v.boolean(),
});
export type MissionAction = v.InferOutput<typeof MissionActionSchema>;

export const MissionSchema = v.object({
  ...ownedFields,
  workspaceId: v.string(),
  /** The day in the workspace's time zone. The id is the owner's, an underscore and this. */
  date: v.string(),
  actions: v.array(MissionActionSchema),
  createdAt: TimeSchema,
});
export type Mission = v.InferOutput<typeof MissionSchema>;
