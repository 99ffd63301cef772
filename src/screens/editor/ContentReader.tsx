import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { Card, RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { Markdown } from '../../components/Markdown';
import { Screen, ScreenBody } from '../../components/Screen';
import { Fact } from '../../components/SendFacts';
import { TakeOverButton } from '../../components/TakeOverButton';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import { platformOf } from '../../domain/platforms';
import {
  STAGE_LABELS,
  type ContentItem,
} from '../../domain/records/contentItem';
import type { Reply } from '../../domain/records/reply';
import { useNow } from '../../hooks/useNow';
import { usePlatforms } from '../../hooks/usePlatforms';
import { useRecords } from '../../hooks/useRecords';
import { dateAndTime } from '../../utils/formatTime';
import { ApprovalNotice } from '../publish/ApprovalNotice';
import { PostingNotice } from './PostingNotice';

/** Another member's item. */
export function ContentReader({
  item,
  posts,
}: {
  item: ContentItem;
  posts: Reply[];
}) {
  const navigation = useNavigation();
  const { timeZone } = useWorkspace();
  const now = useNow();
  const platforms = usePlatforms();
  const author = useRecords('members').find(
    member => member.userId === item.ownerId,
  );
  const time = item.publishedAt ?? item.scheduledAt;
  const facts = {
    Stage: STAGE_LABELS[item.stage],
    When: time !== null && dateAndTime(time, now, timeZone),
    Platforms: item.platforms
      .map(key => platformOf(key, platforms).name)
      .join(', '),
    Link: item.publishedUrl,
    Notes: item.notes,
  };
  const review = () => navigation.navigate('Publish', { contentId: item.id });
  return (
    <Screen>
      <Header closes title="Post" />
      <ScreenBody>
        <Banner
          icon="lock-closed-outline"
          message={`Only ${author?.name ?? 'its author'} can edit this post.`}
        />
        <PostingNotice item={item} posts={posts} onReview={review} />
        <ApprovalNotice item={item} posts={posts} onReview={review} />
        <Card>
          <Text variant="title" color="heading" selectable>
            {item.title}
          </Text>
          <Markdown>{item.body}</Markdown>
        </Card>
        <RowGroup>
          {Object.entries(facts).map(
            ([label, value]) =>
              !!value && <Fact key={label} label={label} value={value} />,
          )}
        </RowGroup>
        <TakeOverButton collection="content" record={item} />
      </ScreenBody>
    </Screen>
  );
}
