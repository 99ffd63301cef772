import Clipboard from '@react-native-clipboard/clipboard';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Linking, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card, RowGroup } from '../components/Card';
import { Header } from '../components/Header';
import { LapseNotice } from '../components/LapseNotice';
import { RowMark } from '../components/PlatformMarks';
import { Row } from '../components/Row';
import { Screen, ScreenBody } from '../components/Screen';
import { Text } from '../components/Text';
import { showFailure, showToast } from '../components/Toast';
import { useWorkspace } from '../context/WorkspaceContext';
import { standingOf } from '../domain/pipeline';
import { platformOf } from '../domain/platforms';
import { PLATFORM_SITES, takesPosts } from '../domain/posting';
import { postTextOf } from '../domain/postText';
import type { ContentItem } from '../domain/records/contentItem';
import type { Reply } from '../domain/records/reply';
import { useCanEdit, useContentItem } from '../hooks/useContent';
import { useNow } from '../hooks/useNow';
import { usePlatforms } from '../hooks/usePlatforms';
import { useRecords } from '../hooks/useRecords';
import type { ScreenProps } from '../navigation/routes';
import { layout } from '../theme/measures';
import { MissingContent } from './editor/MissingContent';
import { MarkPublishedSheet } from './pipeline/MarkPublishedSheet';
import { STANDING_BADGES } from './pipeline/standings';
import { Accounts } from './publish/Accounts';
import { ApprovalNotice } from './publish/ApprovalNotice';

function Review({ item, posts }: { item: ContentItem; posts: Reply[] }) {
  const navigation = useNavigation();
  const platforms = usePlatforms();
  const canEdit = useCanEdit(item);
  const { isOwner } = useWorkspace();
  const now = useNow();
  const [isMarking, setMarking] = useState(false);
  const text = useMemo(() => postTextOf(item.body), [item.body]);
  const targets = item.platforms.map(key => platformOf(key, platforms));
  const accounts = useRecords('connections').filter(
    ({ id, platformKey }) =>
      posts.some(post => post.connectionId === id) ||
      targets.some(target => target.key === platformKey && takesPosts(target)),
  );
  const byHand = targets.filter(
    ({ key }) => !accounts.some(account => account.platformKey === key),
  );
  const unconnected = byHand.filter(takesPosts);

  const edit = () =>
    navigation.navigate('Editor', { contentId: item.id }, { pop: true });
  function copyText() {
    Clipboard.setString(text || item.title);
    showToast('Copied');
  }
  function copyAndOpen(site: string) {
    copyText();
    Linking.openURL(site).catch(showFailure);
  }

  return (
    <Screen>
      <Header title="Review and post" subtitle={item.title} />
      <ScreenBody>
        {accounts.length > 0 && <LapseNotice />}
        <ApprovalNotice item={item} posts={posts} />
        <Card>
          <View style={layout.row}>
            <Badge {...STANDING_BADGES[standingOf(item, now)]} />
          </View>
          <Text
            variant="input"
            color={text ? 'text' : 'quiet'}
            numberOfLines={14}
          >
            {text || 'This post has no text yet.'}
          </Text>
          <View style={layout.wrap}>
            <Button
              size="small"
              kind="quiet"
              icon="copy-outline"
              label="Copy"
              onPress={copyText}
            />
            {canEdit && (
              <Button
                size="small"
                kind="quiet"
                icon="create-outline"
                label="Edit"
                onPress={edit}
              />
            )}
          </View>
        </Card>
        {targets.length === 0 && (
          <Banner
            icon="information-circle-outline"
            message="No platforms are chosen for this post yet."
            action={canEdit ? { label: 'Choose', onPress: edit } : undefined}
          />
        )}
        <Accounts item={item} text={text} accounts={accounts} posts={posts} />
        <RowGroup title="Post it yourself">
          {byHand.map(({ key, name }) => {
            const site = PLATFORM_SITES[key];
            return (
              <Row
                key={key}
                leading={<RowMark platformKey={key} />}
                title={name}
                action={
                  <Button
                    size="small"
                    kind="quiet"
                    label={site ? 'Copy and open' : 'Copy'}
                    spokenLabel={`Copy ${site ? 'and open' : 'for'} ${name}`}
                    onPress={site ? () => copyAndOpen(site) : copyText}
                  />
                }
              />
            );
          })}
        </RowGroup>
        {isOwner && unconnected.length > 0 && (
          <Banner
            icon="link-outline"
            message={`Connect ${unconnected
              .map(({ name }) => name)
              .join(' or ')} to post from here.`}
            action={{
              label: 'Connect',
              onPress: () => navigation.navigate('Connections'),
            }}
          />
        )}
        {canEdit && item.stage !== 'published' && (
          <Button
            kind={accounts.length > 0 ? 'outline' : 'main'}
            label="Mark published"
            onPress={() => setMarking(true)}
          />
        )}
      </ScreenBody>
      {isMarking && (
        <MarkPublishedSheet item={item} onClose={() => setMarking(false)} />
      )}
    </Screen>
  );
}

export function PublishScreen({ route }: ScreenProps<'Publish'>) {
  const { item, posts } = useContentItem(route.params.contentId);
  return item ? (
    <Review key={item.id} item={item} posts={posts} />
  ) : (
    <MissingContent />
  );
}
