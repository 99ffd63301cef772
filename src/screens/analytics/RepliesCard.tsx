import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { WrapCell } from '../../components/TextScale';
import { replyFigures } from '../../domain/figures/inbox';
import { formatCount } from '../../domain/text';
import type { Figures } from '../../hooks/useFigures';
import { layout } from '../../theme/measures';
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
    <WrapCell width={125}>
      <Card accessible testID={title} style={styles.figure}>
        <Text variant="section">{title}</Text>
        <Text variant="display" color={value ? 'heading' : 'quiet'}>
          {value || '–'}
        </Text>
        <Text variant="small" color="quiet">
          {basis}
        </Text>
      </Card>
    </WrapCell>
  );
}

export function RepliesCard({ figures }: { figures: Figures }) {
  const { items, now } = figures.state;
  const { received, answered, ratePercent, medianWaitMs } = useMemo(
    () => replyFigures(items, now),
    [items, now],
  );
  return (
    <View style={layout.tiles}>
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

const styles = StyleSheet.create({ figure: { flexGrow: 1, gap: 2 } });
