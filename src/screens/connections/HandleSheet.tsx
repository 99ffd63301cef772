import { useState } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import type { PlatformDef } from '../../domain/records/platform';
import { useTask } from '../../hooks/useTask';

type FormProps = {
  platform: PlatformDef;
  initialHandle?: string;
  onSubmit(handle: string): Promise<void>;
};

function HandleForm({ platform, initialHandle = '', onSubmit }: FormProps) {
  const [handle, setHandle] = useState(initialHandle);
  const submit = useTask(() => onSubmit(handle));
  const { label = 'Your handle', example } = platform.signIn.handlePrompt ?? {};
  return (
    <>
      <Field
        label={label}
        placeholder={example}
        value={handle}
        onChangeText={setHandle}
        error={submit.problem?.message}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit.run}
      />
      <Button
        label="Continue"
        disabled={!handle.trim()}
        isBusy={submit.isBusy}
        onPress={submit.run}
      />
    </>
  );
}

export function HandleSheet({
  onClose,
  ...form
}: FormProps & { onClose(): void }) {
  return (
    <Sheet
      title={`Connect ${form.platform.name}`}
      subtitle="You’ll sign in on your own server’s page."
      onClose={onClose}
    >
      <HandleForm {...form} />
    </Sheet>
  );
}
