import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Measured } from '../domain/length';
import type { Connection } from '../domain/records/connection';
import type { Audience } from '../domain/records/inboxItem';
import { AUDIENCE_LABELS } from '../domain/replyText';
import { formatCount } from '../domain/text';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { usePlatform } from '../hooks/usePlatforms';
import { useWorkspaces } from '../hooks/useWorkspaces';
import { layout } from '../theme/measures';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsCramped, useTextScale } from './TextScale';

const LABEL_WIDTH = 64;

/** One line of a confirm sheet's summary. */
export function Fact({
  label,
  value,
  detail,
  children,
}: {
  label: string;
  value: string;
  detail?: string;
  children?: ReactNode;
}) {
  // A handle that reads whole matters more than the picture beside it.
  const showsPicture = !useIsNarrow();
  const isStacked = useIsCramped();
  const minWidth = LABEL_WIDTH * useTextScale();
  return (
    <View style={[styles.fact, !isStacked && layout.row]}>
      <Text variant="caption" color="quiet" style={{ minWidth }}>
        {label}
      </Text>
      <View style={!isStacked && layout.fill}>
        <Text weight="semibold">{value}</Text>
        {!!detail && detail !== value && (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        )}
      </View>
      {showsPicture && children}
    </View>
  );
}

export function FromFact({
  connection: { name, handle, avatar, platformKey, workspaceId },
}: {
  connection: Connection;
}) {
  const workspaces = useWorkspaces();
  const workspace = workspaces.find(({ id }) => id === workspaceId);
  const account = `${handle} on ${usePlatform(platformKey).name}`;
  return (
    <Fact
      label="From"
      value={name}
      detail={
        workspace && workspaces.length > 1
          ? `${account}\nWorkspace: ${workspace.name}`
          : account
      }
    >
      <Avatar
        name={name}
        picture={avatar}
        platformKey={platformKey}
        size={38}
      />
    </Fact>
  );
}

export function AudienceFact({ audience }: { audience: Audience }) {
  const isOpen = audience === 'public' || audience === 'unlisted';
  return (
    <Fact label="Audience" value={AUDIENCE_LABELS[audience]}>
      <Icon name={isOpen ? 'globe-outline' : 'lock-closed'} size={17} />
    </Fact>
  );
}

export function LengthCount({
  measured: { length, max, problem },
}: {
  measured: Measured;
}) {
  return (
    <Text variant="caption" color={problem ? 'error' : 'quiet'}>{`${formatCount(
      length,
    )} / ${formatCount(max)}`}</Text>
  );
}

export function ExactText({
  text,
  measured,
}: {
  text: string;
  measured?: Measured;
}) {
  return (
    <Card>
      <View style={layout.wrap}>
        <Text variant="caption" color="quiet" style={layout.grow}>
          Exact text
        </Text>
        {measured && <LengthCount measured={measured} />}
      </View>
      <Text variant="input">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: {
    minHeight: 56,
    paddingVertical: 11,
    paddingHorizontal: 16,
  },
});
