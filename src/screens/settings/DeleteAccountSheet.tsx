import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { OneFieldForm } from '../../components/OneFieldForm';
import { Sheet } from '../../components/Sheet';
import { showProblem, showToast } from '../../components/Toast';
import { useUser, useUserData } from '../../context/UserContext';
import { SignInSchema } from '../../domain/signInForms';
import { useTask } from '../../hooks/useTask';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const data = useUserData();
  const { session, api, device } = data.runtime;
  const { email } = useUser();
  const sheet = {
    title: 'Sign in to delete',
    subtitle: `This deletes ${email} for good.`,
    onClose,
  };
  const reset = useTask(async () => {
    await session.sendPasswordReset(email);
    showToast(`We sent a link to ${email}.`);
  }, showProblem);

  async function deleteAccount(appleCode?: string) {
    await api('account.delete', { appleCode });
    await data.signOutAndErase();
    showToast('Your account has been deleted.');
  }

  return session.usesProvider() ? (
    <ConfirmSheet
      {...sheet}
      isDanger
      confirmLabel={`Sign in with ${
        PROVIDER_NAMES[device.providerSignIn.provider]
      } and delete`}
      onConfirm={async () => {
        const token = await session.confirmWithProvider();
        return token && deleteAccount(token.authorizationCode);
      }}
    />
  ) : (
    <Sheet {...sheet}>
      <OneFieldForm
        label="Password"
        schema={SignInSchema.entries.password}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        isDanger
        submitLabel="Delete my account"
        onSubmit={password =>
          session.confirmWithPassword(password).then(() => deleteAccount())
        }
      />
      <Button
        kind="plain"
        size="small"
        label="Forgot it, or never had one?"
        isBusy={reset.isBusy}
        onPress={reset.run}
      />
    </Sheet>
  );
}
