import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { Button } from '../components/Button';
import { FormField } from '../components/Field';
import { useRuntime } from '../context/RuntimeContext';
import { SignUpSchema } from '../domain/signInForms';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { AuthPage } from './signIn/AuthPage';
import { EMAIL_FIELD, PASSWORD_FIELD } from './signIn/fields';
import { ProviderButton } from './signIn/ProviderButton';
import { SubmitButton } from './signIn/SubmitButton';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { session } = useRuntime();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(SignUpSchema),
    defaultValues: { name: '', email: '', password: '' },
  });
  const signUp = useTask(() =>
    handleSubmit(({ name, email, password }) =>
      session.signUp(name, email, password),
    )(),
  );

  return (
    <AuthPage
      title="Create your account"
      subtitle="Plan for free. Connect accounts when you’re ready."
      footer={
        <Button
          kind="plain"
          label="Have an account? Sign in"
          onPress={navigation.goBack}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        {...EMAIL_FIELD}
        control={control}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        {...PASSWORD_FIELD}
        control={control}
        hint="At least 8 characters."
        autoComplete="new-password"
        onSubmitEditing={signUp.run}
      />
      <SubmitButton label="Create account" task={signUp} />
      <ProviderButton />
    </AuthPage>
  );
}
