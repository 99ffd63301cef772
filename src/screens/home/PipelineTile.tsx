import { Pressable, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/TextScale';
import { byStage } from '../../domain/pipeline';
import { STAGE_LABELS, STAGES } from '../../domain/records/contentItem';
import { formatCount, plural } from '../../domain/text';
import type { Figures } from '../../hooks/useFigures';
import { themedStyles } from '../../hooks/useStyles';
import { openLink } from '../../navigation/openLink';
import { layout, TOUCH_TARGET } from '../../theme/measures';
import { TileHeading } from './Tile';

export function PipelineTile({ figures }: { figures: Figures }) {
  const styles = useStyles();
  const perRow = useIsCramped() ? 2 : STAGES.length;
  const stages = byStage(figures.state.content);
  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        aria-label="Open the pipeline"
        onPress={() => openLink('pipeline')}
        style={({ pressed }) => [styles.heading, pressed && layout.pressed]}
      >
        <TileHeading title="Pipeline" />
      </Pressable>
      <View style={styles.stages}>
        {STAGES.map((stage, index) => {
          const count = stages[stage].length;
          return (
            <Pressable
              key={stage}
              role="button"
              aria-label={`${STAGE_LABELS[stage]}: ${plural(count, 'post')}`}
              onPress={() => openLink(`pipeline/${stage}`)}
              style={({ pressed }) => [
                styles.stage,
                perRow === 2 && styles.half,
                index % perRow > 0 && styles.divided,
                pressed && layout.pressed,
              ]}
            >
              <Text variant="title" color={count > 0 ? 'heading' : 'quiet'}>
                {formatCount(count)}
              </Text>
              <Text variant="small" color="quiet">
                {STAGE_LABELS[stage]}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: { gap: 0, paddingTop: 0, paddingBottom: 12 },
  heading: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  stages: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, marginTop: -4 },
  stage: { flexGrow: 1, minWidth: '20%', minHeight: TOUCH_TARGET },
  half: { minWidth: '50%' },
  divided: { paddingStart: 12, borderStartWidth: 1, borderColor: palette.rule },
}));
