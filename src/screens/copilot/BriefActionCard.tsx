import { StyleSheet, View } from 'react-native';
import { AddIdeaButton } from '../../components/AddIdeaButton';
import { Card } from '../../components/Card';
import { NumberDisc } from '../../components/NumberDisc';
import { Text } from '../../components/Text';
import type { BriefAction } from '../../domain/records/copilot';
import { layout } from '../../theme/measures';

export function BriefActionCard({
  action: { id, title, reason, place },
  number,
}: {
  action: BriefAction;
  number: number;
}) {
  return (
    <Card testID="brief-action" style={styles.card}>
      <NumberDisc number={number} size={26} />
      <View style={[layout.fill, layout.tightStack]}>
        <Text variant="row">{title}</Text>
        <Text color="supporting">{reason}</Text>
        <View style={layout.wrap}>
          <AddIdeaButton
            id={`brief-${id}`}
            title={title}
            notes={reason.slice(0, 2_000)}
            label="Add to pipeline"
            kind={place === 'pipeline' ? 'main' : 'quiet'}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', paddingBottom: 8 },
});
