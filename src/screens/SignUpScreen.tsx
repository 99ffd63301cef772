import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { Button } from '../components/Button';
import { FormField } from '../components/Field';
import { useRuntime } from '../context/RuntimeContext';
import { SignUpSchema } from '../domain/signInForms';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { AuthPage, EMAIL_INPUT } from './signIn/AuthPage';
import { ProviderButton } from './signIn/ProviderButton';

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
      problem={signUp.problem}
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
        control={control}
        name="email"
        label="Email"
        {...EMAIL_INPUT}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        hint="At least 8 characters."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={signUp.run}
      />
      <Button
        label="Create account"
        isBusy={signUp.isBusy}
        onPress={signUp.run}
      />
      <ProviderButton />
    </AuthPage>
  );
}
