import * as v from 'valibot';
import { OneFieldForm } from '../../components/OneFieldForm';
import { Sheet } from '../../components/Sheet';
import type { PlatformDef } from '../../domain/records/platform';

const HandleSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter your handle.'),
);

type Props = {
  platform: PlatformDef;
  initialHandle?: string;
  onSubmit(handle: string): Promise<void>;
  onClose(): void;
};

export function HandleSheet({
  platform,
  initialHandle,
  onSubmit,
  onClose,
}: Props) {
  const { label = 'Your handle', example } = platform.signIn.handlePrompt ?? {};
  return (
    <Sheet
      title={`Connect ${platform.name}`}
      subtitle="You’ll sign in on your own server’s page."
      onClose={onClose}
    >
      <OneFieldForm
        label={label}
        placeholder={example}
        schema={HandleSchema}
        initial={initialHandle}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        submitLabel="Continue"
        onSubmit={onSubmit}
      />
    </Sheet>
  );
}
