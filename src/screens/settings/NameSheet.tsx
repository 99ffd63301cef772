import { OneFieldForm } from '../../components/OneFieldForm';
import { Sheet } from '../../components/Sheet';
import { useUserData } from '../../context/UserContext';
import { rename } from '../../data/actions/settings';
import { NameSchema } from '../../domain/signInForms';
import { useDisplayName } from '../../hooks/useDisplayName';

export function NameSheet({ onClose }: { onClose(): void }) {
  const data = useUserData();
  return (
    <Sheet
      title="Your name"
      subtitle="Teammates see it. Your audience does not."
      onClose={onClose}
    >
      <OneFieldForm
        label="Name"
        schema={NameSchema}
        initial={useDisplayName()}
        autoComplete="name"
        autoCapitalize="words"
        submitLabel="Save"
        onSubmit={name => rename(data, name).then(onClose)}
      />
    </Sheet>
  );
}
