import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { CheckRing } from '../../components/CheckRing';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { WorkspaceMark } from '../../components/workspaces/WorkspaceMark';
import type { QueuedDraft } from '../../domain/contract/approvals';
import type { Workspace } from '../../domain/records/account';
import { formatCount } from '../../domain/text';
import { themedStyles } from '../../hooks/useStyles';
import { useWorkspaces } from '../../hooks/useWorkspaces';
import { GUTTER, HEADER_CIRCLE, layout, RADIUS } from '../../theme/measures';
import { SHADOWS } from '../../theme/shadows';

const MARK_SIZE = 28;

type Props = {
  drafts: QueuedDraft[];
  chosen?: Workspace;
  onChoose(workspaceId?: string): void;
};

const nameOf = (workspace?: Workspace) => workspace?.name ?? 'All workspaces';

function Mark({ workspace }: { workspace?: Workspace }) {
  const styles = useStyles();
  return workspace ? (
    <WorkspaceMark workspace={workspace} size={MARK_SIZE} />
  ) : (
    <View style={styles.allMark}>
      <Icon name="albums-outline" />
    </View>
  );
}

/** The way back, the workspace filter, and how much is waiting. */
export function QueueHeader({ drafts, chosen, onChoose }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const workspaces = useWorkspaces();
  const [isChoosing, setChoosing] = useState(false);
  const waitingIn = (workspace?: Workspace) =>
    drafts.filter(
      ({ workspaceId, reply }) =>
        reply.state === 'pending_approval' &&
        (!workspace || workspace.id === workspaceId),
    ).length;

  return (
    <>
      <View style={styles.bar}>
        <IconButton
          label="Back"
          icon="chevron-back"
          onPress={navigation.goBack}
        />
        <View style={layout.fill} />
        <Touchable
          label={`Filter by workspace, now ${nameOf(chosen)}`}
          style={styles.target}
          shape={styles.capsule}
          onPress={() => setChoosing(true)}
        >
          <Mark workspace={chosen} />
          <Text variant="row" numberOfLines={1} style={layout.shrink}>
            {nameOf(chosen)}
          </Text>
          <Icon name="chevron-down" size={16} color="quiet" />
        </Touchable>
        <View style={styles.counterweight} />
      </View>
      <View style={styles.title}>
        <Text role="heading" variant="title" color="heading">
          Approvals
        </Text>
        {waitingIn(chosen) > 0 && (
          <Badge
            tone="warning"
            label={`${formatCount(waitingIn(chosen))} waiting, none sent`}
          />
        )}
      </View>
      {isChoosing && (
        <Sheet title="Show drafts from" onClose={() => setChoosing(false)}>
          <RowGroup>
            {[undefined, ...workspaces].map(workspace => (
              <Row
                key={workspace?.id ?? 'all'}
                leading={<Mark workspace={workspace} />}
                title={nameOf(workspace)}
                detail={`${formatCount(waitingIn(workspace))} waiting`}
                trailing={<CheckRing isChecked={workspace === chosen} />}
                onPress={() => {
                  setChoosing(false);
                  onChoose(workspace?.id);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  bar: { ...layout.row, paddingVertical: 8, paddingHorizontal: GUTTER },
  // Centres the capsule, and gives way before the capsule does.
  counterweight: { flexGrow: 1, flexShrink: 1, flexBasis: HEADER_CIRCLE + 8 },
  target: { maxWidth: '75%' },
  capsule: {
    ...layout.row,
    minHeight: HEADER_CIRCLE,
    paddingHorizontal: 12,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.card,
  },
  allMark: { width: MARK_SIZE, alignItems: 'center' },
  title: {
    ...layout.wrap,
    justifyContent: 'space-between',
    paddingVertical: 6,
    paddingHorizontal: GUTTER + 2,
  },
}));
