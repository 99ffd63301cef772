import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmReplySheet } from '../../components/ConfirmReplySheet';
import { Input } from '../../components/Field';
import { LengthCount } from '../../components/SendFacts';
import { Text } from '../../components/Text';
import { useCopy } from '../../context/WorkspaceContext';
import {
  sendReply,
  typedReply,
  type ConfirmedReply,
} from '../../data/actions/replies';
import { lengthRuleOf, measure } from '../../domain/length';
import type { Connection } from '../../domain/records/connection';
import type { InboxItem } from '../../domain/records/inboxItem';
import type { PlatformDef } from '../../domain/records/platform';
import { composeReply } from '../../domain/replyText';
import { useBottomInset } from '../../hooks/useBottomSpace';
import { useLocalValue } from '../../hooks/useLocalValue';
import { usePlatform } from '../../hooks/usePlatforms';
import { themedStyles } from '../../hooks/useStyles';
import { GUTTER, layout, RADIUS } from '../../theme/measures';
import { SHADOWS } from '../../theme/shadows';
import { newId } from '../../utils/newId';

function obstacleTo(
  item: InboxItem,
  platform: PlatformDef,
): string | undefined {
  if (item.deletedAtSource) {
    return `This was deleted on ${platform.name}.`;
  }
  if (item.repliesClosed) {
    return 'Replies to this are closed.';
  }
  return platform.supportsReply
    ? undefined
    : `Reply to this in ${platform.name}.`;
}

export function ReplyBox({
  item,
  connection,
}: {
  item: InboxItem;
  connection: Connection;
}) {
  const styles = useStyles();
  const copy = useCopy();
  const platform = usePlatform(item.platformKey);
  const paddingBottom = useBottomInset();
  const [typed, setTyped] = useLocalValue(typedReply(copy.workspaceId, item));
  const [confirming, setConfirming] = useState<ConfirmedReply>();

  const body = composeReply(item, typed);
  const measured = measure(
    lengthRuleOf(platform, connection),
    body,
    item.warning,
  );
  const obstacle = obstacleTo(item, platform);

  return (
    <View style={[styles.dock, { paddingBottom }]}>
      {obstacle && <Banner icon="lock-closed-outline" message={obstacle} />}
      {(!obstacle || !!typed) && (
        <View style={styles.box}>
          <Input
            label="Your reply"
            placeholder={`Reply to ${item.authorName}`}
            multiline
            value={typed}
            onChangeText={setTyped}
            style={styles.input}
          />
          {measured.problem && (
            <Text role="alert" variant="caption" color="error">
              {measured.problem}
            </Text>
          )}
          <View style={layout.row}>
            <View style={layout.fill}>
              <LengthCount measured={measured} />
            </View>
            <Button
              size="capsule"
              label="Send"
              iconAfter="arrow-up"
              disabled={!typed.trim() || !!measured.problem || !!obstacle}
              onPress={() => setConfirming({ replyId: newId(), item, body })}
            />
          </View>
        </View>
      )}
      {confirming && (
        <ConfirmReplySheet
          item={confirming.item}
          body={confirming.body}
          connection={connection}
          onConfirm={() => sendReply(copy, confirming).then(() => setTyped(''))}
          onClose={() => setConfirming(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  dock: { gap: 8, paddingHorizontal: GUTTER },
  box: {
    gap: 6,
    padding: 14,
    borderRadius: RADIUS.composer,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.floating,
  },
  input: { minHeight: 70, maxHeight: 160, padding: 2 },
}));
