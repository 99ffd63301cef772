import { StyleSheet, View } from 'react-native';
import { ScoreBar } from '../../components/ScoreBar';
import { Text } from '../../components/Text';
import { WrapCell } from '../../components/TextScale';
import type { Figures } from '../../hooks/useFigures';
import { layout } from '../../theme/measures';
import { Gauge } from './Gauge';
import { Tile } from './Tile';

export function HealthTile({ figures }: { figures: Figures }) {
  const { creatorHealth } = figures;
  const hasScore = creatorHealth !== null;
  const parts = Object.values(figures.parts);
  const breakdown = parts
    .map(({ label, score }) => `${label} ${score}`)
    .join(', ');
  return (
    <Tile
      title="Creator Health"
      link="analytics"
      summary={hasScore ? `${creatorHealth} of 100. ${breakdown}` : 'No score'}
    >
      <View style={[layout.wrap, styles.body]}>
        <Gauge score={creatorHealth} />
        <WrapCell width={88} style={layout.stack}>
          {parts.map(({ label, score }) => (
            <View key={label} style={layout.tightStack}>
              <View style={layout.row}>
                <Text variant="caption" color="supporting" style={layout.fill}>
                  {label}
                </Text>
                <Text
                  variant="caption"
                  weight="semibold"
                  color={hasScore ? 'text' : 'quiet'}
                >
                  {hasScore ? score : '–'}
                </Text>
              </View>
              <ScoreBar score={hasScore ? score : 0} />
            </View>
          ))}
        </WrapCell>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  body: {
    justifyContent: 'center',
    columnGap: 24,
    rowGap: 12,
    paddingTop: 4,
    paddingHorizontal: 2,
  },
});
