import * as v from 'valibot';
import { localValue } from '../../data/LocalValues';
import type { QueuedDraft } from '../../domain/contract/approvals';
import { lengthRuleOf, measure } from '../../domain/length';
import { postRuleOf } from '../../domain/posting';
import { composeReply } from '../../domain/replyText';
import { useLocalValue } from '../../hooks/useLocalValue';
import { usePlatform } from '../../hooks/usePlatforms';

const TypedSchema = v.nullable(v.string());

/** What the lead has typed about a draft. It stays on the phone until they decide. */
export function useTyped(
  { workspaceId, reply }: QueuedDraft,
  part: 'edit' | 'comment',
) {
  return useLocalValue(
    localValue(
      `${workspaceId}/${reply.connectionId}/review/${reply.id}/${part}`,
      TypedSchema,
      null,
    ),
  );
}

/** The exact text that approving `typed` would send, and how it fits its platform. */
export function useExactText({ item, connection }: QueuedDraft, typed: string) {
  const platform = usePlatform(connection.platformKey);
  const body = item ? composeReply(item, typed) : typed.trim();
  const measured = measure(
    (item ? lengthRuleOf : postRuleOf)(platform, connection),
    body,
    item?.warning,
  );
  return {
    body,
    measured,
    problem: typed.trim() ? measured.problem : 'Write something first.',
  };
}
