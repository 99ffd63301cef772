import { useCallback } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useUserData } from '../../context/UserContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { WORKSPACES } from '../../data/account';
import { localValue } from '../../data/LocalValues';
import {
  ACCOUNT_LIMITS,
  countsTowardLimit,
  TIER_NAMES,
} from '../../domain/plans';
import { plural } from '../../domain/text';
import { useCatchUp } from '../../hooks/useCatchUp';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useRecords } from '../../hooks/useRecords';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';

const countElsewhere = (workspaceId: string) =>
  localValue(`${workspaceId}/accountsElsewhere`, v.number(), 0);

/** The limit spans all of an owner's workspaces, and the phone follows only the open one. */
function useCountElsewhere(): number {
  const { runtime, local, userId } = useUserData();
  const { id: workspaceId, isOwner } = useWorkspace();
  const [workspaces] = useLocalValue(WORKSPACES);
  const [known] = useLocalValue(countElsewhere(workspaceId));
  const ownsOthers =
    isOwner &&
    !!workspaces?.some(
      ({ id, ownerId }) => ownerId === userId && id !== workspaceId,
    );
  useCatchUp(
    useCallback(
      async isWanted => {
        const answer =
          ownsOthers &&
          (await runtime.api('connections.countElsewhere', { workspaceId }));
        if (answer && isWanted()) {
          await local.set(countElsewhere(workspaceId), answer.count);
        }
      },
      [ownsOthers, runtime, local, workspaceId],
    ),
  );
  return ownsOthers ? known : 0;
}

function usageLine(used: number, limit: number): string {
  if (limit === 0) {
    return 'Choose a plan to connect accounts';
  }
  return limit === Infinity
    ? `${plural(used, 'account')}, no limit`
    : `${used} of ${limit} accounts used`;
}

export function UsageCard() {
  const styles = useStyles();
  const { tier } = useWorkspace().plan;
  const elsewhere = useCountElsewhere();
  const used =
    useRecords('connections').filter(countsTowardLimit).length + elsewhere;
  const limit = ACCOUNT_LIMITS[tier];
  return (
    <Card>
      <View style={layout.row}>
        <Text variant="row" style={layout.fill}>
          {usageLine(used, limit)}
        </Text>
        <Badge label={TIER_NAMES[tier]} />
      </View>
      {limit > 0 && limit < Infinity && (
        <View aria-hidden style={styles.meter}>
          {Array.from({ length: limit }, (_, place) => (
            <View
              key={place}
              style={[styles.place, place < used && styles.taken]}
            />
          ))}
        </View>
      )}
      {elsewhere > 0 && (
        <Text variant="caption" color="quiet">
          {plural(elsewhere, 'is', 'are')} in your other workspaces.
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  meter: { flexDirection: 'row', gap: 3 },
  place: {
    flex: 1,
    height: 6,
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.outline,
  },
  taken: { backgroundColor: palette.action },
}));
