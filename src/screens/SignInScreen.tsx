import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { FormField } from '../components/Field';
import { useRuntime } from '../context/RuntimeContext';
import { SignInSchema } from '../domain/signInForms';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { AuthPage } from './signIn/AuthPage';
import { EMAIL_FIELD, PASSWORD_FIELD } from './signIn/fields';
import { ProviderButton } from './signIn/ProviderButton';
import { SubmitButton } from './signIn/SubmitButton';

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
      footer={
        <Button
          kind="plain"
          label="New here? Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
      }
    >
      <FormField
        {...EMAIL_FIELD}
        control={control}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        {...PASSWORD_FIELD}
        control={control}
        autoComplete="current-password"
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
      <SubmitButton label="Sign in" task={signIn} />
      <ProviderButton />
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -12 },
});
