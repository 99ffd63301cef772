import { useEffect, useEffectEvent, useState } from 'react';
import { useUserData } from '../../context/UserContext';
import {
  AI_STATUS,
  NEEDS_CONNECTION,
  setAiConsent,
} from '../../data/copilot/askCopilot';
import { useAiStatus } from '../../hooks/useAiStatus';
import { usePlanGate } from '../../hooks/usePlan';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { SkeletonRows } from '../SkeletonRows';
import { Text } from '../Text';
import { showToast } from '../Toast';

export function AiConsentSheet({
  onAllowed,
  onClose,
}: {
  onAllowed?(): void;
  onClose(): void;
}) {
  const user = useUserData();
  const { status, problem } = useAiStatus();
  const { provider, hasConsented } = status ?? {};
  // Consent may also have been given on another phone.
  const finish = useEffectEvent(() => {
    onClose();
    onAllowed?.();
  });
  useEffect(() => {
    if (hasConsented) {
      finish();
    }
  }, [hasConsented]);

  return (
    <ConfirmSheet
      title="Use Copilot?"
      confirmLabel="Allow"
      disabled={!provider}
      onConfirm={() => setAiConsent(user, provider ?? null)}
      onClose={onClose}
    >
      {provider && (
        <Card>
          <Text>
            Copilot is run by <Text weight="semibold">{provider}</Text>.
          </Text>
          <Text color="supporting">
            When you use it, they receive your question, your knowledge base,
            your figures and pipeline, some public comments and replies, and any
            message that you ask it to answer, even a private one.
          </Text>
          <Text color="supporting">
            It never posts anything. You can turn it off in Settings.
          </Text>
        </Card>
      )}
      {provider === null && (
        <Banner message="Copilot has not been set up on this server." />
      )}
      {problem && <Banner tone="error" message={problem.message} />}
      {!status && !problem && <SkeletonRows count={2} />}
    </ConfirmSheet>
  );
}

/** `withCopilot` runs something once there is a connection, a plan and consent. Render `consentSheet` too. */
export function useCopilotGate() {
  const { local, runtime } = useUserData();
  const withPlan = usePlanGate();
  const [waiting, setWaiting] = useState<{ proceed(): void }>();

  function withCopilot(proceed: () => unknown): void {
    const start = () => {
      void proceed();
    };
    if (runtime.online.get()) {
      withPlan('ai', () =>
        local.get(AI_STATUS)?.hasConsented
          ? start()
          : setWaiting({ proceed: start }),
      );
    } else {
      showToast(NEEDS_CONNECTION);
    }
  }

  return {
    withCopilot,
    consentSheet: waiting && (
      <AiConsentSheet
        onAllowed={waiting.proceed}
        onClose={() => setWaiting(undefined)}
      />
    ),
  };
}
