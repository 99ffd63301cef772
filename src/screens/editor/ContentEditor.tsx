import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen, ScreenBody } from '../../components/Screen';
import { showFailure, showProblem, showToast } from '../../components/Toast';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { duplicateContent, unsavedContent } from '../../data/actions/content';
import { deleteDocument, restoreDocument } from '../../data/actions/documents';
import { withdrawReply } from '../../data/actions/replies';
import type { WorkspaceCopy } from '../../data/copy/WorkspaceCopy';
import { postedFields } from '../../domain/posting';
import type { Reply } from '../../domain/records/reply';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { ApprovalNotice } from '../publish/ApprovalNotice';
import { CopilotIdeas } from './CopilotIdeas';
import { PlanFields } from './PlanFields';
import { PlatformCounts } from './PlatformCounts';
import { PostingNotice } from './PostingNotice';
import { useContentForm, type EditorTarget } from './useContentForm';
import { WritingCard } from './WritingCard';

/** Stops posts that are still waiting to go. Undo brings back the item and its unsaved typing, unconfirmed. */
async function deleteWithUndo(
  copy: WorkspaceCopy,
  contentId: string,
  posts: Reply[],
) {
  await Promise.all(
    posts
      .filter(({ state }) => state === 'sending')
      .map(post => withdrawReply(copy, post)),
  );
  const item = copy.collection('content').get(contentId);
  const typing = unsavedContent(copy.workspaceId, contentId);
  const { local } = copy.user;
  const typed = local.get(typing);
  if (item) {
    await deleteDocument(copy, 'content', item);
    void local.set(typing, null);
    showToast('Post deleted', {
      label: 'Undo',
      onPress: () =>
        restoreDocument(copy, 'content', item).then(
          () => local.set(typing, typed),
          showFailure,
        ),
    });
  }
}

export function ContentEditor({
  posts,
  ...target
}: EditorTarget & { posts: Reply[] }) {
  const { contentId, item } = target;
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const copy = useCopy();
  const { isOwner } = useWorkspace();
  const { form, save, discard, isRestored } = useContentForm(target);

  const saveAnd = useTask(async (proceed: (id: string) => unknown) => {
    const id = await save();
    if (id && navigation.isFocused()) {
      await proceed(id);
    } else if (form.getFieldState('scheduledAt').invalid) {
      // A text field scrolls into view when it is wrong. The date cannot take focus.
      showToast('Not saved. Check the date and time.');
    }
  }, showProblem).run;
  const review = () =>
    saveAnd(id => {
      navigation.replaceParams({ contentId: id });
      navigation.navigate('Publish', { contentId: id }, { pop: true });
    });
  const duplicate = () =>
    saveAnd(async id => {
      navigation.replaceParams({ contentId: await duplicateContent(copy, id) });
      showToast('You are now editing the copy.');
    });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (copy.user.local.get(unsavedContent(copy.workspaceId, contentId))) {
          showToast(
            contentId
              ? 'Unsaved changes are kept on this phone.'
              : 'Your typing is kept. Tap + to carry on.',
          );
        }
      }),
    [navigation, copy, contentId],
  );

  return (
    <Screen>
      <Header
        closes
        title={contentId ? 'Edit post' : 'New post'}
        actions={
          <Button
            size="capsule"
            label="Save"
            onPress={() => saveAnd(() => navigation.goBack())}
          />
        }
      />
      <ScreenBody>
        {isRestored && (
          <Banner
            tone="accent"
            icon="create-outline"
            message="Your unsaved changes are back."
            action={{ label: 'Discard', onPress: discard }}
          />
        )}
        {item && <PostingNotice item={item} posts={posts} onReview={review} />}
        {item && <ApprovalNotice item={item} posts={posts} onReview={review} />}
        <WritingCard control={form.control} isNew={!contentId} />
        <CopilotIdeas form={form} />
        <PlatformCounts control={form.control} />
        <PlanFields form={form} isPosted={!!postedFields(posts)} />
        <RowGroup>
          {item?.stage !== 'published' && (
            <Row
              icon="paper-plane-outline"
              title={isOwner ? 'Post now' : 'Submit for approval'}
              detail="You review it first"
              onPress={review}
            />
          )}
          {item && (
            <Row
              icon="copy-outline"
              title="Duplicate"
              trailing={null}
              onPress={duplicate}
            />
          )}
          {item && (
            <Row
              icon="trash-outline"
              title="Delete"
              isDanger
              trailing={null}
              onPress={() =>
                deleteWithUndo(copy, item.id, posts).then(
                  () => navigation.popTo('Tabs'),
                  showFailure,
                )
              }
            />
          )}
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
