import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { AudienceFact, ExactText, FromFact } from '../../components/SendFacts';
import { useIsOnline } from '../../context/RuntimeContext';
import type { Connection } from '../../domain/records/connection';

type Props = {
  accounts: Connection[];
  body: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
};

export function ConfirmPostSheet({ accounts, body, ...sheet }: Props) {
  const isOnline = useIsOnline();
  return (
    <ConfirmSheet
      {...sheet}
      title="Post this now?"
      subtitle={
        isOnline
          ? 'Nothing is posted until you confirm.'
          : 'You’re offline. It will be posted when you reconnect.'
      }
      confirmLabel="Post"
    >
      <RowGroup>
        {accounts.map(connection => (
          <FromFact key={connection.id} connection={connection} />
        ))}
        <AudienceFact audience="public" />
      </RowGroup>
      <ExactText text={body} />
    </ConfirmSheet>
  );
}
