import type { REPORT_REASONS } from '../../domain/contract/copilot';
import type { Reply } from '../../domain/records/reply';
import { newId } from '../../utils/newId';
import type { WorkspaceCopy } from '../copy/WorkspaceCopy';
import { call, removed } from '../outbox/action';

export function discardDraft(
  { user, workspaceId }: WorkspaceCopy,
  itemId: string,
  { id, createdAt }: Reply,
): Promise<void> {
  return user.outbox.add({
    workspaceId,
    recordKey: `items/${itemId}`,
    operation: call('ai.discardDraft', { workspaceId, itemId, createdAt }),
    effects: [removed('replies', [id])],
  });
}

export function reportAnswer(
  { user, workspaceId }: WorkspaceCopy,
  text: string,
  reason: (typeof REPORT_REASONS)[number],
): Promise<void> {
  const reportId = newId();
  return user.outbox.add({
    workspaceId,
    recordKey: `reports/${reportId}`,
    label: 'Report an AI answer',
    operation: call('ai.report', {
      reportId,
      reason,
      text: text.slice(0, 20_000),
    }),
    effects: [],
  });
}
