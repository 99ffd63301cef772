import { useState } from 'react';
import { useCopy, useWorkspace } from '../context/WorkspaceContext';
import { takeOver } from '../data/actions/workspaces';
import type { Owned } from '../domain/records/common';
import { useRecord } from '../hooks/useRecords';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

/** Lets the workspace's owner become a teammate's document's editor. Others see nothing. */
export function TakeOverButton({
  collection,
  record,
}: {
  collection: 'content' | 'knowledge';
  record: Pick<Owned, 'id' | 'ownerId'>;
}) {
  const copy = useCopy();
  const { isOwner, ownerId } = useWorkspace();
  const author = useRecord('members', record.ownerId);
  const [isAsking, setAsking] = useState(false);
  return (
    isOwner &&
    record.ownerId !== ownerId && (
      <>
        <Button
          kind="outline"
          icon="create-outline"
          label="Take over to edit"
          onPress={() => setAsking(true)}
        />
        {isAsking && (
          <ConfirmSheet
            title="Take this over?"
            subtitle={`${
              author?.name ?? 'Its author'
            } can still read it, and only you can edit it.`}
            confirmLabel="Take over"
            onConfirm={() => takeOver(copy, collection, record.id)}
            onClose={() => setAsking(false)}
          />
        )}
      </>
    )
  );
}
