import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { disconnect } from '../../data/actions/connections';
import {
  needsReconnect,
  type Connection,
} from '../../domain/records/connection';
import type { PlatformDef } from '../../domain/records/platform';
import { usePlatform } from '../../hooks/usePlatforms';
import { PlatformDisc } from './PlatformDisc';
import { useStanding } from './standing';

export function ConnectionRow({
  connection,
  onReconnect,
}: {
  connection: Connection;
  onReconnect(platform: PlatformDef): void;
}) {
  const copy = useCopy();
  const { isOwner } = useWorkspace();
  const platform = usePlatform(connection.platformKey);
  const [sheet, setSheet] = useState<'menu' | 'disconnect'>();
  const { badge, note, color } = useStanding(connection, platform);
  const { handle } = connection;
  const close = () => setSheet(undefined);
  const reconnect = () => onReconnect(platform);

  return (
    <>
      <Row
        leading={<PlatformDisc platformKey={platform.key} />}
        title={platform.name}
        detail={handle}
        action={
          isOwner && needsReconnect(connection) ? (
            <Button
              size="small"
              label="Reconnect"
              spokenLabel={`Reconnect ${handle}`}
              onPress={reconnect}
            />
          ) : (
            <Badge {...badge} />
          )
        }
        trailing={
          isOwner && (
            <View style={styles.menu}>
              <IconButton
                kind="plain"
                size={32}
                icon="ellipsis-horizontal"
                label={`Manage ${handle}`}
                onPress={() => setSheet('menu')}
              />
            </View>
          )
        }
      >
        {note && (
          <Text variant="small" color={color ?? 'quiet'}>
            {note}
          </Text>
        )}
      </Row>
      {sheet === 'menu' && (
        <MenuSheet
          title={connection.name}
          subtitle={`${handle} on ${platform.name}`}
          onClose={close}
          choices={[
            {
              title: 'Sign in again',
              icon: 'refresh-outline',
              onPress: reconnect,
            },
            {
              title: 'Disconnect',
              icon: 'unlink-outline',
              isDanger: true,
              onPress: () => setSheet('disconnect'),
            },
          ]}
        />
      )}
      {sheet === 'disconnect' && (
        <ConfirmSheet
          title={`Disconnect ${platform.name}?`}
          subtitle={`The messages, replies and metrics of ${handle} are removed from Creator Inbox, and unsent replies are dropped. Nothing changes on ${platform.name}.`}
          confirmLabel="Disconnect"
          isDanger
          onConfirm={() => disconnect(copy, connection)}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Its touch target reaches into the gaps on both sides.
  menu: { marginHorizontal: -11 },
});
