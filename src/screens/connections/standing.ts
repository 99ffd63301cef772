import type { BadgeProps } from '../../components/Badge';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isPaidFor, isWithinLimit } from '../../domain/plans';
import {
  needsReconnect,
  type Connection,
} from '../../domain/records/connection';
import type { PlatformDef } from '../../domain/records/platform';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import type { ColorName } from '../../theme/palette';
import { ageOf, clockTime } from '../../utils/formatTime';

export const STATUS_BADGES: Record<PlatformDef['status'], BadgeProps> = {
  live: { label: 'Live', tone: 'positive' },
  connect_only: { label: 'Sync pending', tone: 'warning' },
  coming_soon: { label: 'Coming soon' },
};
const PAUSED: BadgeProps = { label: 'Paused' };

type Standing = { badge: BadgeProps; note?: string; color?: ColorName };

/** Whether an account is syncing, and if not, why. */
export function useStanding(
  connection: Connection,
  platform: PlatformDef,
): Standing {
  const workspace = useWorkspace();
  const connections = useRecords('connections');
  const now = useNow();
  const { status, problem, resumesAt, lastSyncAt } = connection;

  if (needsReconnect(connection)) {
    return {
      badge: { label: 'Signed out', tone: 'error' },
      note: status === 'revoked' ? 'Revoked · not counted' : 'Expired',
      color: 'error',
    };
  }
  if (!isPaidFor(workspace, now) || platform.status === 'coming_soon') {
    return { badge: PAUSED };
  }
  if (!isWithinLimit(workspace.plan.tier, connection, connections)) {
    return { badge: PAUSED, note: 'Over the plan’s limit', color: 'warning' };
  }
  if (platform.status === 'connect_only') {
    return { badge: STATUS_BADGES.connect_only };
  }
  if (resumesAt && resumesAt > now) {
    return {
      badge: PAUSED,
      note: `${problem ?? ''} Resumes at ${clockTime(
        resumesAt,
        workspace.timeZone,
      )}.`.trim(),
      color: 'warning',
    };
  }
  if (problem) {
    return {
      badge: { label: 'Retrying', tone: 'warning' },
      note: problem,
      color: 'warning',
    };
  }
  return {
    badge: STATUS_BADGES.live,
    note: lastSyncAt
      ? `Synced ${ageOf(lastSyncAt, now, workspace.timeZone)}`
      : 'Syncing',
  };
}
