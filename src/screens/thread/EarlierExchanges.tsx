import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { ownWords } from '../../domain/priority';
import type { InboxItem } from '../../domain/records/inboxItem';
import { excerpt, plural } from '../../domain/text';
import { useRecords } from '../../hooks/useRecords';
import { shortDate } from '../../utils/formatTime';
import { previewOf } from '../inbox/InboxRow';

const MAX_LISTED = 10;

export function EarlierExchanges({ item }: { item: InboxItem }) {
  const navigation = useNavigation();
  const replies = useCopy().collection('replies');
  const { timeZone } = useWorkspace();
  const [isOpen, setOpen] = useState(false);
  const earlier = useRecords('items').filter(
    other =>
      other.authorId === item.authorId &&
      other.platformKey === item.platformKey &&
      other.createdAt < item.createdAt,
  );

  function outcomeOf({ state, lastReplyId }: InboxItem): string {
    const reply = replies.get(lastReplyId ?? '');
    return state === 'answered'
      ? `You: ${reply ? excerpt(ownWords(reply.body), 100) : 'answered'}`
      : 'Not answered';
  }

  return (
    earlier.length > 0 && (
      <RowGroup>
        <Row
          icon="time-outline"
          title={`${plural(earlier.length, 'earlier message')} from them`}
          trailing={
            <Icon
              name={isOpen ? 'chevron-up' : 'chevron-down'}
              size={17}
              color="quiet"
            />
          }
          onPress={() => setOpen(!isOpen)}
        />
        {isOpen &&
          earlier
            .slice(0, MAX_LISTED)
            .map(other => (
              <Row
                key={other.id}
                icon="chatbubble-outline"
                title={excerpt(previewOf(other), 100)}
                detail={`${shortDate(other.createdAt, timeZone)} · ${outcomeOf(
                  other,
                )}`}
                onPress={() =>
                  navigation.dispatch(
                    StackActions.push('Thread', { itemId: other.id }),
                  )
                }
              />
            ))}
      </RowGroup>
    )
  );
}
