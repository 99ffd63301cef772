import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FormField } from '../components/Field';
import { useRuntime } from '../context/RuntimeContext';
import { ResetSchema } from '../domain/signInForms';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { AuthPage } from './signIn/AuthPage';
import { EMAIL_FIELD } from './signIn/fields';
import { SubmitButton } from './signIn/SubmitButton';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>) {
  const { session } = useRuntime();
  const [sentTo, setSentTo] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(ResetSchema),
    defaultValues: route.params,
  });
  const send = useTask(() =>
    handleSubmit(({ email }) =>
      session.sendPasswordReset(email).then(() => setSentTo(email)),
    )(),
  );

  return (
    <AuthPage
      title="Reset your password"
      subtitle="We’ll email you a link to choose a new one."
      footer={
        <Button
          kind="plain"
          label="Back to sign in"
          onPress={navigation.goBack}
        />
      }
    >
      {sentTo && (
        <Banner
          tone="positive"
          icon="mail-outline"
          title="Check your email"
          message={`If ${sentTo} has an account, a link is on its way.`}
        />
      )}
      <FormField
        {...EMAIL_FIELD}
        control={control}
        enterKeyHint="send"
        onSubmitEditing={send.run}
      />
      <SubmitButton label="Send reset link" task={send} />
    </AuthPage>
  );
}
