import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useStore } from '../../context/RuntimeContext';
import { useUserData } from '../../context/UserContext';
import { plural } from '../../domain/text';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const data = useUserData();
  const waiting = useStore(data.outbox.actions).filter(
    action => action.label,
  ).length;
  return (
    <ConfirmSheet
      title="Sign out?"
      subtitle="Saved messages and unsent typing are removed from this phone."
      confirmLabel="Sign out"
      isDanger
      onConfirm={() => data.signOutAndErase()}
      onClose={onClose}
    >
      {waiting > 0 && (
        <Banner
          tone="warning"
          message={`${plural(
            waiting,
            'change has',
            'changes have',
          )} not reached the server, and will be lost if you sign out now.`}
        />
      )}
    </ConfirmSheet>
  );
}
