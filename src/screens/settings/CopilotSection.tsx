import { useState } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { AiConsentSheet } from '../../components/copilot/useCopilotGate';
import { Row } from '../../components/Row';
import { showProblem } from '../../components/Toast';
import { useUserData } from '../../context/UserContext';
import { setAiConsent } from '../../data/copilot/askCopilot';
import { useAiStatus } from '../../hooks/useAiStatus';
import { useTask } from '../../hooks/useTask';

export function CopilotSection() {
  const user = useUserData();
  const { status } = useAiStatus();
  const [isAsking, setAsking] = useState(false);
  const withdraw = useTask(() => setAiConsent(user, null), showProblem);
  const isOn = !!status?.hasConsented;
  const verb = isOn ? 'Turn off' : 'Turn on';
  return (
    <>
      <RowGroup title="AI">
        <Row
          icon="sparkles-outline"
          title="Copilot"
          detail={
            isOn
              ? `Shares data with ${status.provider}`
              : 'Asks before sharing anything'
          }
          action={
            <Button
              kind="quiet"
              size="small"
              label={verb}
              spokenLabel={`${verb} Copilot`}
              isBusy={withdraw.isBusy}
              onPress={isOn ? withdraw.run : () => setAsking(true)}
            />
          }
        />
      </RowGroup>
      {isAsking && <AiConsentSheet onClose={() => setAsking(false)} />}
    </>
  );
}
