import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { showProblem, showToast } from '../../components/Toast';
import { useRuntime } from '../../context/RuntimeContext';
import { useUser } from '../../context/UserContext';
import { useDisplayName } from '../../hooks/useDisplayName';
import { useTask } from '../../hooks/useTask';
import { NameSheet } from './NameSheet';

export function AccountSection() {
  const { session } = useRuntime();
  const { email, isVerified } = useUser();
  const name = useDisplayName();
  const [isRenaming, setRenaming] = useState(false);
  const verify = useTask(async () => {
    if (await session.checkVerification()) {
      showToast('Your email is verified.');
    } else {
      await session.sendVerification();
      showToast(`We sent a link to ${email}.`);
    }
  }, showProblem);

  return (
    <>
      <RowGroup title="Account">
        <Row
          leading={<Avatar name={name} />}
          title={name}
          detail={email}
          onPress={() => setRenaming(true)}
        />
        {!isVerified && (
          <Row
            icon="mail-unread-outline"
            title="Verify your email"
            detail="Open the link we sent, then tap here."
            detailColor="warning"
            onPress={verify.run}
          />
        )}
      </RowGroup>
      {isRenaming && <NameSheet onClose={() => setRenaming(false)} />}
    </>
  );
}
