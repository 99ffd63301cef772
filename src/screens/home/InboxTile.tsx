import { View } from 'react-native';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/text';
import type { Figures } from '../../hooks/useFigures';
import { EmptyTile, Tile } from './Tile';

const TITLE = 'Inbox Health';

export function InboxTile({
  figures: { inbox, parts, state },
}: {
  figures: Figures;
}) {
  if (state.connections.length === 0) {
    return (
      <EmptyTile
        title={TITLE}
        link="inbox"
        icon="file-tray-outline"
        summary="No messages yet"
      />
    );
  }
  const { score, basis } = parts.inbox;
  const urgent = inbox.high > 0 && `${formatCount(inbox.high)} high priority`;
  const view = inbox.answered < inbox.received ? 'unanswered' : 'all';
  return (
    <Tile
      title={TITLE}
      link={`inbox/${urgent ? 'high' : view}`}
      summary={[`${score} of 100`, basis, urgent].filter(Boolean).join('. ')}
    >
      <View>
        <Text variant="metric" color="heading">
          {score}
        </Text>
        <Text variant="small" color="quiet">
          {basis}
        </Text>
        {urgent && (
          <Text variant="small" weight="semibold" color="warning">
            {urgent}
          </Text>
        )}
      </View>
    </Tile>
  );
}
