import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { WrapCell } from '../../components/TextScale';
import { useRetry } from '../../components/useRetry';
import type { InboxItem } from '../../domain/records/inboxItem';
import type { Reply } from '../../domain/records/reply';
import { useRecords } from '../../hooks/useRecords';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';

type Props = { item: InboxItem; onReview(): void };

function Strip({ reply, item, onReview }: Props & { reply: Reply }) {
  const styles = useStyles();
  const { problem, retry } = useRetry(reply, item);
  return (
    <View style={[layout.wrap, styles.strip]}>
      <WrapCell width={100} style={styles.reason}>
        <Text
          variant="caption"
          weight="semibold"
          color="error"
          numberOfLines={2}
        >
          {problem?.message}
        </Text>
      </WrapCell>
      {retry ? (
        <Button size="small" icon="refresh" label="Retry" onPress={retry} />
      ) : (
        <Button size="small" label="Review" onPress={onReview} />
      )}
    </View>
  );
}

/** Under a row whose reply failed: why, and Retry. */
export function FailedSend(props: Props) {
  const reply = useRecords('replies').find(
    ({ inboxItemId, state }) =>
      inboxItemId === props.item.id && state === 'failed',
  );
  return reply && <Strip {...props} reply={reply} />;
}

const useStyles = themedStyles(palette => ({
  strip: {
    marginStart: 74,
    marginEnd: 18,
    marginBottom: 12,
    paddingStart: 14,
    paddingEnd: 6,
    borderRadius: RADIUS.card,
    backgroundColor: palette.errorFill,
  },
  reason: { paddingVertical: 6 },
}));
