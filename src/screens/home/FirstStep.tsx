import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConnectButton } from '../../components/ConnectButton';
import { Text } from '../../components/Text';
import { openLink } from '../../navigation/openLink';
import { layout } from '../../theme/measures';

export function FirstStep() {
  return (
    <Card>
      <Text variant="header" color="heading" style={styles.prompt}>
        Connect an account or add your first idea.
      </Text>
      <View style={[layout.wrap, styles.choices]}>
        <ConnectButton style={layout.grow} />
        <Button
          size="capsule"
          kind="quiet"
          icon="add"
          label="Add an idea"
          onPress={() => openLink('editor')}
          style={layout.grow}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { maxWidth: 260 },
  choices: { rowGap: 8 },
});
