import { Pressable, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ScoreBar } from '../../components/ScoreBar';
import { Text } from '../../components/Text';
import type { HealthPart } from '../../domain/figures/workspace';
import type { Figures } from '../../hooks/useFigures';
import { themedStyles } from '../../hooks/useStyles';
import { openLink } from '../../navigation/openLink';
import { layout, RADIUS, TOUCH_TARGET } from '../../theme/measures';

function Part({ label, score, weight, basis, advice }: HealthPart) {
  const styles = useStyles();
  return (
    <View testID={`part-${label}`} style={styles.part}>
      <View style={layout.row}>
        <View style={[layout.wrap, layout.fill]}>
          <Text variant="section" weight="medium">
            {label}
          </Text>
          <Text variant="small" color="quiet">{`${weight}% of score`}</Text>
        </View>
        <Text variant="section">{score}</Text>
      </View>
      <ScoreBar score={score} />
      <Text variant="caption" color="quiet">
        {basis}
      </Text>
      {advice && (
        <Pressable
          role="button"
          onPress={() => openLink(advice.link)}
          style={({ pressed }) => [
            layout.row,
            styles.advice,
            pressed && layout.pressed,
          ]}
        >
          <Icon name="trending-up" size={17} color="positive" />
          <Text variant="caption" style={layout.fill}>
            {advice.text}
            {advice.to > score && ` to reach ${advice.to}`}
          </Text>
          <Icon name="chevron-forward" size={15} color="quiet" />
        </Pressable>
      )}
    </View>
  );
}

export function HealthCard({
  figures: { creatorHealth, parts },
}: {
  figures: Figures;
}) {
  return (
    <Card>
      <View style={layout.wrap}>
        <Text role="heading" variant="section" style={layout.grow}>
          Creator Health
        </Text>
        <Text variant="caption" color="quiet">
          <Text variant="header" color="heading">
            {creatorHealth}
          </Text>{' '}
          of 100
        </Text>
      </View>
      {Object.values(parts).map(part => (
        <Part key={part.label} {...part} />
      ))}
      <Text variant="small" color="quiet">
        These are Creator Inbox’s own scores, not the platforms’.
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  part: { gap: 5, paddingBottom: 4 },
  advice: {
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.button,
    backgroundColor: palette.fill,
  },
}));
