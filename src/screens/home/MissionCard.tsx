import { useIsFocused } from '@react-navigation/native';
import { Fragment, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { WrapCell } from '../../components/TextScale';
import { showFailure } from '../../components/Toast';
import { useIsOnline } from '../../context/RuntimeContext';
import { useCopy } from '../../context/WorkspaceContext';
import type { MissionAction } from '../../domain/records/mission';
import { SECOND_MS } from '../../domain/time';
import type { Figures } from '../../hooks/useFigures';
import { useMission } from '../../hooks/useMission';
import { themedStyles } from '../../hooks/useStyles';
import { openLink } from '../../navigation/openLink';
import { layout } from '../../theme/measures';
import { MissionRow } from './MissionRow';

/** A proposal must hold this long before it is fixed for the day, since a sync arrives in pages. */
const SETTLE_MS = 3 * SECOND_MS;

export function MissionCard({ figures }: { figures: Figures }) {
  const styles = useStyles();
  const copy = useCopy();
  const isOnline = useIsOnline();
  const { actions, isAhead, save } = useMission(figures);
  const store = (next: readonly MissionAction[] = actions ?? []) =>
    save(next).catch(showFailure);

  // A hidden screen's figures are out of date.
  const unsaved =
    useIsFocused() &&
    isAhead &&
    actions?.map(({ text, done }) => `${text}${done}`).join();
  // The app opens on yesterday's copy, which will do only if there is no way to a newer one.
  const settle = useEffectEvent(
    () => (copy.isCaughtUp() || !isOnline) && store(),
  );
  useEffect(() => {
    if (unsaved) {
      const timer = setInterval(() => settle(), SETTLE_MS);
      return () => clearInterval(timer);
    }
  }, [unsaved]);

  if (!actions) {
    return <SkeletonRows count={1} />;
  }
  const doneCount = actions.filter(({ done }) => done).length;
  const emptyNote =
    figures.creatorHealth === null
      ? 'Up to 3 actions will appear here.'
      : 'Nothing needs you right now.';

  return (
    <Card style={styles.card}>
      <View style={[layout.wrap, styles.heading]}>
        <WrapCell width={110}>
          <Text role="heading" variant="section">
            Today’s mission
          </Text>
          {actions.length === 0 && (
            <Text variant="caption" color="quiet" style={styles.note}>
              {emptyNote}
            </Text>
          )}
        </WrapCell>
        {actions.length === 0 ? (
          <Icon name="flag-outline" size={22} color="quiet" />
        ) : (
          <Text
            variant="caption"
            color={doneCount === actions.length ? 'positive' : 'quiet'}
          >{`${doneCount} of ${actions.length} done`}</Text>
        )}
      </View>
      {actions.map((action, index) => (
        <Fragment key={action.id}>
          {index > 0 && <View style={styles.rule} />}
          <MissionRow
            action={action}
            onOpen={() => {
              void store();
              openLink(action.link);
            }}
            onTick={() =>
              store(
                actions.map(other =>
                  other === action ? { ...action, done: !action.done } : other,
                ),
              )
            }
          />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: { gap: 0, padding: 4 },
  heading: { paddingTop: 10, paddingBottom: 2, paddingHorizontal: 10 },
  note: { marginTop: 2, marginBottom: 8 },
  rule: { height: 1, marginHorizontal: 10, backgroundColor: palette.rule },
}));
