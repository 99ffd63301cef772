import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { showProblem } from '../../components/Toast';
import { useRuntime } from '../../context/RuntimeContext';
import { themedStyles } from '../../hooks/useStyles';
import { useTask } from '../../hooks/useTask';
import { layout } from '../../theme/measures';

export function ProviderButton() {
  const styles = useStyles();
  const { session, device } = useRuntime();
  const { provider } = device.providerSignIn;
  const signIn = useTask(() => session.signInWithProvider(), showProblem);
  return (
    <>
      <View style={layout.row}>
        <View style={styles.rule} />
        <Text variant="caption" color="quiet">
          or
        </Text>
        <View style={styles.rule} />
      </View>
      <Button
        kind="outline"
        icon={`logo-${provider}`}
        label={`Continue with ${provider === 'apple' ? 'Apple' : 'Google'}`}
        isBusy={signIn.isBusy}
        onPress={signIn.run}
      />
    </>
  );
}

const useStyles = themedStyles(palette => ({
  rule: { flex: 1, height: 1, backgroundColor: palette.outline },
}));
