import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PlatformMarks } from '../../components/PlatformMarks';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { CalendarEntry } from '../../domain/calendar';
import { isDue, overdueLabel, standingOf } from '../../domain/pipeline';
import { useCanEdit } from '../../hooks/useContent';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { layout } from '../../theme/measures';
import { clockTime } from '../../utils/formatTime';
import { STANDING_BADGES } from './standings';
import type { ContentActions } from './useContentActions';

type Props = CalendarEntry & { now: number; actions: ContentActions };

export const DayRow = memo(function Entry({ item, time, now, actions }: Props) {
  const { timeZone } = useWorkspace();
  const canEdit = useCanEdit(item);
  const isNarrow = useIsNarrow();
  const standing = standingOf(item, now);
  const clock = clockTime(time, timeZone);
  const label =
    standing === 'overdue'
      ? overdueLabel(time, now, timeZone)
      : STANDING_BADGES[standing].label;
  const canSchedule = canEdit && standing !== 'published';
  const clockText = (
    <Text variant="caption" weight="medium" color="quiet" style={styles.clock}>
      {clock}
    </Text>
  );

  return (
    <Card testID="day-entry" style={styles.card}>
      <Pressable
        role="button"
        aria-label={`${item.title}, ${clock}, ${label}`}
        onPress={() => actions.open(item)}
        style={({ pressed }) => [styles.summary, pressed && layout.pressed]}
      >
        {!isNarrow && clockText}
        <View style={[layout.fill, layout.tightStack]}>
          {isNarrow && clockText}
          <Text weight="semibold" numberOfLines={3}>
            {item.title}
          </Text>
          <View style={layout.wrap}>
            <Badge {...STANDING_BADGES[standing]} label={label} />
            <PlatformMarks platformKeys={item.platforms} />
          </View>
        </View>
        <Icon name="chevron-forward" size={17} color="quiet" />
      </Pressable>
      {(canSchedule || isDue(item, now)) && (
        <View
          style={[layout.wrap, styles.actions, !isNarrow && styles.indented]}
        >
          {isDue(item, now) && (
            <Button
              size="small"
              label="Review and post"
              onPress={() => actions.review(item)}
            />
          )}
          {canSchedule && (
            <Button
              size="small"
              kind="quiet"
              label={item.stage === 'scheduled' ? 'Reschedule' : 'Schedule'}
              onPress={() => actions.move(item, 'scheduled')}
            />
          )}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginBottom: 8 },
  summary: { flexDirection: 'row', gap: 6, padding: 14 },
  clock: { minWidth: 62, paddingTop: 2 },
  actions: { marginTop: -8, paddingStart: 14, paddingBottom: 8 },
  indented: { paddingStart: 82 },
});
