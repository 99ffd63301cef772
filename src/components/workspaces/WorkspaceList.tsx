import { Pressable, View } from 'react-native';
import { useUserData } from '../../context/UserContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { ACTIVE_WORKSPACE } from '../../data/account';
import { countsOf, refreshCounts } from '../../data/workspaces/counts';
import { isClientWorkspace, isPaidFor } from '../../domain/plans';
import type { Workspace } from '../../domain/records/account';
import { formatCount } from '../../domain/text';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useNow } from '../../hooks/useNow';
import { useRefreshed } from '../../hooks/useRefreshed';
import { themedStyles } from '../../hooks/useStyles';
import { useWorkspaces } from '../../hooks/useWorkspaces';
import { layout } from '../../theme/measures';
import type { Tone } from '../../theme/palette';
import { Badge, type BadgeProps } from '../Badge';
import { RowGroup } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useIsCramped } from '../TextScale';
import { WorkspaceMark } from './WorkspaceMark';

function counted(
  count: number | undefined,
  what: string,
  tone?: Tone,
): BadgeProps[] {
  return count ? [{ label: `${formatCount(count)} ${what}`, tone }] : [];
}

function WorkspaceRow({
  workspace,
  onStay,
}: {
  workspace: Workspace;
  onStay(): void;
}) {
  const styles = useStyles();
  const { local, userId } = useUserData();
  const now = useNow();
  const isCramped = useIsCramped();
  const isOpen = useWorkspace().id === workspace.id;
  const [counts] = useLocalValue(countsOf(workspace.id));
  const badges: BadgeProps[] = [
    ...counted(counts?.unanswered, 'unanswered'),
    ...counted(
      counts?.pendingApproval,
      workspace.ownerId === userId ? 'to approve' : 'awaiting approval',
      'warning',
    ),
    ...counted(counts?.deadConnections, 'to reconnect', 'error'),
    ...(isClientWorkspace(workspace) && !isPaidFor(workspace, now)
      ? [{ label: 'Paused' }]
      : []),
  ];

  return (
    <Pressable
      role="radio"
      aria-checked={isOpen}
      aria-label={[workspace.name, ...badges.map(({ label }) => label)].join(
        ', ',
      )}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      onPress={() =>
        isOpen ? onStay() : local.set(ACTIVE_WORKSPACE, workspace.id)
      }
    >
      {!isCramped && <WorkspaceMark workspace={workspace} />}
      <View style={[layout.fill, styles.lines]}>
        <Text variant="row">{workspace.name}</Text>
        <View style={[layout.wrap, styles.badges]}>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
          {counts && badges.length === 0 && (
            <Text variant="caption" color="quiet">
              Nothing waiting
            </Text>
          )}
        </View>
      </View>
      {isOpen && <Icon name="checkmark-circle" size={24} />}
    </Pressable>
  );
}

/** Choosing another workspace replaces every screen, so `onStay` is only for choosing the open one. */
export function WorkspaceList({
  title,
  onStay,
}: {
  title?: string;
  onStay(): void;
}) {
  useRefreshed(refreshCounts);
  return (
    <View role="radiogroup" aria-label="Open workspace">
      <RowGroup title={title}>
        {useWorkspaces().map(workspace => (
          <WorkspaceRow
            key={workspace.id}
            workspace={workspace}
            onStay={onStay}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: { ...layout.row, gap: 12, paddingVertical: 11, paddingHorizontal: 14 },
  pressed: { backgroundColor: palette.fill },
  lines: { gap: 2 },
  badges: { columnGap: 4, rowGap: 4 },
}));
