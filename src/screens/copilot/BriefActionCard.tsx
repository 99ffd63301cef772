import { StyleSheet, View } from 'react-native';
import { AddIdeaButton } from '../../components/AddIdeaButton';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NumberDisc } from '../../components/NumberDisc';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/TextScale';
import type { BriefAction } from '../../domain/records/copilot';
import { layout } from '../../theme/measures';
import type { useAddToMission } from '../home/useAddToMission';

export function BriefActionCard({
  action: { id, title, reason, place },
  number,
  mission,
}: {
  action: BriefAction;
  number: number;
  mission: ReturnType<typeof useAddToMission>;
}) {
  const isStacked = useIsCramped();
  const recordId = `brief-${id}`;
  return (
    <Card
      testID="brief-action"
      style={[styles.card, !isStacked && styles.beside]}
    >
      <NumberDisc number={number} size={26} />
      <View style={[styles.words, !isStacked && layout.fill]}>
        <Text variant="row">{title}</Text>
        <Text color="supporting">{reason}</Text>
        <View style={layout.wrap}>
          {mission.has(recordId) ? (
            <Badge
              isBare
              tone="positive"
              icon="checkmark-circle"
              label="In today’s mission"
            />
          ) : (
            <Button
              size="small"
              kind={place === 'pipeline' ? 'quiet' : 'main'}
              label="Add to mission"
              onPress={() =>
                mission.add({ id: recordId, text: title, link: place })
              }
            />
          )}
          <AddIdeaButton
            id={recordId}
            title={title}
            notes={reason}
            label="Add to pipeline"
            kind={place === 'pipeline' ? 'main' : 'quiet'}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', paddingBottom: 8 },
  beside: { flexDirection: 'row' },
  words: { alignSelf: 'stretch', gap: 4 },
});
