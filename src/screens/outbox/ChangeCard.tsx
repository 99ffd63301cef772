import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { STATE_BADGES } from '../../components/ItemBadges';
import { Failure } from '../../components/SendStatus';
import { Text } from '../../components/Text';
import { showProblem } from '../../components/Toast';
import { useCopy } from '../../context/WorkspaceContext';
import { ACTIVE_WORKSPACE, WORKSPACES } from '../../data/account';
import type { Action } from '../../data/outbox/action';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useTask } from '../../hooks/useTask';

export function ChangeCard({ action }: { action: Action }) {
  const {
    user: { outbox, local },
    workspaceId,
  } = useCopy();
  const [workspaces] = useLocalValue(WORKSPACES);
  const [isDiscarding, setDiscarding] = useState(false);
  const retry = useTask(() => outbox.retry(action.id), showProblem);
  const { label, text, problem } = action;
  const elsewhere = workspaces?.find(
    ({ id }) => id === action.workspaceId && id !== workspaceId,
  );

  return (
    <Card testID="outbox-entry">
      <Text variant="row">
        {elsewhere ? `${label} in ${elsewhere.name}` : label}
      </Text>
      {!!text && (
        <Text selectable numberOfLines={problem ? undefined : 3}>
          {text}
        </Text>
      )}
      {!problem && <Badge {...STATE_BADGES.sending} isBare label="Waiting" />}
      {problem && (
        <Failure
          message={problem.message}
          onRetry={problem.code === 'confirmAgain' ? undefined : retry.run}
        >
          {/* A send is taken back in its own workspace, where the server is asked about it first. */}
          {elsewhere && action.isSend ? (
            <Button
              kind="outline"
              size="small"
              label="Open workspace"
              onPress={() => local.set(ACTIVE_WORKSPACE, elsewhere.id)}
            />
          ) : (
            <Button
              kind="outline"
              size="small"
              label="Discard"
              onPress={() => setDiscarding(true)}
            />
          )}
        </Failure>
      )}
      {isDiscarding && (
        <ConfirmSheet
          title="Discard this change?"
          subtitle="It exists only on this phone, and cannot be brought back."
          confirmLabel="Discard"
          isDanger
          onConfirm={() => outbox.remove(action.id)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}
