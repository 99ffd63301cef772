import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useCopy } from '../../context/WorkspaceContext';
import { localValue } from '../../data/LocalValues';
import { isUnanswered } from '../../domain/records/inboxItem';
import { plural } from '../../domain/text';
import { DAY_MS, WEEK_MS } from '../../domain/time';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useRecords } from '../../hooks/useRecords';
import { GUTTER, layout } from '../../theme/measures';
import { markDone } from './markDone';

const NO_IDS: string[] = [];

/** A first sync reaches back a month. For a few days, this offers to clear all but its last week. */
export function BacklogOffer() {
  const copy = useCopy();
  const items = useRecords('items');
  const connections = useRecords('connections');
  const [settledIds, setSettledIds] = useLocalValue(
    localValue(
      `${copy.workspaceId}/backlogOffered`,
      v.array(v.string()),
      NO_IDS,
    ),
  );

  const backlog = useMemo(
    () =>
      connections
        .filter(
          ({ id, createdAt, lastSyncAt }) =>
            lastSyncAt &&
            !settledIds.includes(id) &&
            lastSyncAt - createdAt < 3 * DAY_MS,
        )
        .flatMap(({ id, createdAt }) =>
          items.filter(
            item =>
              item.createdAt < createdAt - WEEK_MS &&
              item.connectionId === id &&
              isUnanswered(item),
          ),
        ),
    [items, connections, settledIds],
  );
  const settle = () =>
    setSettledIds([
      ...new Set([...settledIds, ...backlog.map(item => item.connectionId)]),
    ]);

  return (
    backlog.length > 0 && (
      <Card style={styles.offer}>
        <Text variant="section">Start with a clean slate?</Text>
        <Text variant="caption" color="quiet">{`The first sync found ${plural(
          backlog.length,
          'unanswered message',
        )} older than a week.`}</Text>
        <View style={layout.wrap}>
          <Button
            size="small"
            label="Mark them Done"
            onPress={() => {
              markDone(copy, backlog);
              void settle();
            }}
          />
          <Button
            kind="quiet"
            size="small"
            label="Keep them"
            onPress={settle}
          />
        </View>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  offer: {
    gap: 2,
    paddingBottom: 6,
    marginHorizontal: GUTTER,
    marginBottom: 10,
  },
});
