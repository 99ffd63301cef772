import type { WorkspaceFigures, WorkspaceState } from '../figures/workspace';
import type { Link } from '../links';
import type { KnowledgeEntry } from '../records/knowledgeEntry';
import type { Reply } from '../records/reply';
import type { CreatorFigures } from '../scores';

export type MissionState = WorkspaceState & {
  figures: WorkspaceFigures;
  replies: readonly Reply[];
  knowledge: readonly KnowledgeEntry[];
  userId: string;
  isOwner: boolean;
};

/** `subject` is whatever its kind needs to judge its progress later. */
export type Proposal = { subject: string; text: string; link: Link };

export type Progress = {
  isDone: boolean;
  detail?: string;
  isUrgent?: boolean;
  /** The inputs of Creator Health that doing it would change. */
  outcome?: Partial<CreatorFigures>;
};

/** One sort of action that a mission can hold. */
export type MissionKind = {
  /** What needs doing now, most pressing first. */
  propose(state: MissionState): Proposal[];
  progress(subject: string, state: MissionState): Progress;
};

export const MAX_MISSION_ACTIONS = 3;
