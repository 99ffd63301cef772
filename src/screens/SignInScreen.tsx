import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { FormField } from '../components/Field';
import { useRuntime } from '../context/RuntimeContext';
import { SignInSchema } from '../domain/signInForms';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { AuthPage, EMAIL_INPUT } from './signIn/AuthPage';
import { ProviderButton } from './signIn/ProviderButton';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { session } = useRuntime();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: valibotResolver(SignInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useTask(() =>
    handleSubmit(({ email, password }) => session.signIn(email, password))(),
  );

  return (
    <AuthPage
      title="Creator Inbox"
      subtitle="Every comment and plan, in one calm place."
      problem={signIn.problem}
      footer={
        <Button
          kind="plain"
          label="New here? Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
      }
    >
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
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={signIn.run}
      />
      <Button
        kind="plain"
        size="small"
        label="Forgot password?"
        style={styles.forgot}
        onPress={() =>
          navigation.navigate('ResetPassword', { email: getValues('email') })
        }
      />
      <Button label="Sign in" isBusy={signIn.isBusy} onPress={signIn.run} />
      <ProviderButton />
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -12 },
});
