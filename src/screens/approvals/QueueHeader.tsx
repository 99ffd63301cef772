import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { CheckRing } from '../../components/CheckRing';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/TextScale';
import { Touchable } from '../../components/Touchable';
import { WorkspaceMark } from '../../components/workspaces/WorkspaceMark';
import type { Workspace } from '../../domain/records/account';
import { themedStyles } from '../../hooks/useStyles';
import { useWorkspaces } from '../../hooks/useWorkspaces';
import { GUTTER, HEADER_CIRCLE, layout, RADIUS } from '../../theme/measures';
import { SHADOWS } from '../../theme/shadows';
import { PINNED_TEXT_SCALE } from '../../theme/typography';

const MARK_SIZE = 28;

type Props = {
  /** As it is written, or nothing where none wait. */
  countIn(workspace?: Workspace): string | undefined;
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

/** The way back and the workspace filter. */
export function QueueHeader({ countIn, chosen, onChoose }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const workspaces = useWorkspaces();
  const isCramped = useIsCramped();
  const [isChoosing, setChoosing] = useState(false);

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
          <Text
            variant="row"
            numberOfLines={1}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            style={layout.shrink}
          >
            {isCramped && !chosen ? 'All' : nameOf(chosen)}
          </Text>
          <Icon name="chevron-down" size={16} color="quiet" />
        </Touchable>
        <View style={styles.counterweight} />
      </View>

      {isChoosing && (
        <Sheet title="Show drafts from" onClose={() => setChoosing(false)}>
          <RowGroup>
            {[undefined, ...workspaces].map(workspace => (
              <Row
                key={workspace?.id ?? 'all'}
                leading={!isCramped && <Mark workspace={workspace} />}
                title={nameOf(workspace)}
                detail={`${countIn(workspace) ?? 0} waiting`}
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
}));
