import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { showProblem } from '../../components/Toast';
import { useUserData } from '../../context/UserContext';
import { rename } from '../../data/actions/settings';
import { NameSchema } from '../../domain/signInForms';
import { useDisplayName } from '../../hooks/useDisplayName';
import { useTask } from '../../hooks/useTask';

const NameFormSchema = v.object({ name: NameSchema });

function NameForm({ onSaved }: { onSaved(): void }) {
  const data = useUserData();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(NameFormSchema),
    defaultValues: { name: useDisplayName() },
  });
  const save = useTask(
    () => handleSubmit(({ name }) => rename(data, name).then(onSaved))(),
    showProblem,
  );
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={save.run}
      />
      <Button label="Save" isBusy={save.isBusy} onPress={save.run} />
    </>
  );
}

export function NameSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet
      title="Your name"
      subtitle="Teammates see it. Your audience does not."
      onClose={onClose}
    >
      <NameForm onSaved={onClose} />
    </Sheet>
  );
}
