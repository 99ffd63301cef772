import { useState } from 'react';
import { OneFieldForm } from '../../components/OneFieldForm';
import { Sheet } from '../../components/Sheet';
import { useUserData } from '../../context/UserContext';
import { createWorkspace } from '../../data/actions/workspaces';
import { NameSchema } from '../../domain/signInForms';
import { newId } from '../../utils/newId';

export function NewWorkspaceSheet({ onClose }: { onClose(): void }) {
  const data = useUserData();
  // Trying again after a lost answer must not make a second one.
  const [requestId] = useState(() => newId());
  return (
    <Sheet
      title="New workspace"
      subtitle="It has its own accounts, inbox, pipeline, knowledge and members."
      onClose={onClose}
    >
      <OneFieldForm
        label="Client or brand name"
        schema={NameSchema}
        autoCapitalize="words"
        submitLabel="Create"
        onSubmit={name => createWorkspace(data, requestId, name).then(onClose)}
      />
    </Sheet>
  );
}
