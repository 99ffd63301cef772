import { View } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';

/** Decoration only: the score is written beside it. */
export function ScoreBar({ score }: { score: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${score}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: { borderRadius: RADIUS.capsule, backgroundColor: palette.outline },
  bar: {
    height: 4,
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.action,
  },
}));
