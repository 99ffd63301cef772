import * as v from 'valibot';
import { Banner } from '../../components/Banner';
import { OneFieldForm } from '../../components/OneFieldForm';
import { Sheet } from '../../components/Sheet';
import { useRuntime } from '../../context/RuntimeContext';
import { useWorkspace } from '../../context/WorkspaceContext';

const ConfirmationSchema = v.pipe(
  v.string(),
  v.regex(/^\s*delete\s*$/i, 'Type the word delete.'),
);

export function DeleteWorkspaceSheet({ onClose }: { onClose(): void }) {
  const { api } = useRuntime();
  const { id: workspaceId, name } = useWorkspace();
  return (
    <Sheet title={`Delete ${name}?`} onClose={onClose}>
      <Banner
        tone="warning"
        message="Its accounts are disconnected, and its inbox, pipeline and knowledge are deleted for every member. This cannot be undone."
      />
      <OneFieldForm
        label="Type “delete” to confirm"
        schema={ConfirmationSchema}
        autoCapitalize="none"
        autoCorrect={false}
        isDanger
        submitLabel="Delete workspace"
        onSubmit={() => api('workspaces.delete', { workspaceId }).then(onClose)}
      />
    </Sheet>
  );
}
