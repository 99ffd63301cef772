import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { replyFigures } from '../../domain/figures/inbox';
import { formatCount } from '../../domain/text';
import type { Figures } from '../../hooks/useFigures';
import { formatDuration } from '../../utils/formatTime';

function Figure({
  title,
  value,
  basis,
}: {
  title: string;
  value: string | false;
  basis: string;
}) {
  return (
    <Card accessible testID={title} style={styles.figure}>
      <Text variant="section">{title}</Text>
      <Text variant="display" color={value ? 'heading' : 'quiet'}>
        {value || '–'}
      </Text>
      <Text variant="small" color="quiet">
        {basis}
      </Text>
    </Card>
  );
}

export function RepliesCard({ figures }: { figures: Figures }) {
  const { items, now } = figures.state;
  const { received, answered, ratePercent, medianWaitMs } = useMemo(
    () => replyFigures(items, now),
    [items, now],
  );
  return (
    <View style={styles.pair}>
      <Figure
        title="Reply rate"
        value={ratePercent !== null && `${Math.round(ratePercent)}%`}
        basis={
          received > 0
            ? `${formatCount(answered)} of ${formatCount(received)} in 30 days`
            : 'No messages in 30 days'
        }
      />
      <Figure
        title="Time to reply"
        value={medianWaitMs !== null && formatDuration(medianWaitMs)}
        basis={
          medianWaitMs === null
            ? 'No replies in 30 days'
            : 'Median over 30 days'
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 12 },
  figure: { flex: 1, gap: 2 },
});
