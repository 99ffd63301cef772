import { useCopy } from '../context/WorkspaceContext';
import { unsavedContent } from '../data/actions/content';
import { useContentItem } from '../hooks/useContent';
import type { ScreenProps } from '../navigation/routes';
import { ContentEditor } from './editor/ContentEditor';
import { ContentReader } from './editor/ContentReader';
import { MissingContent } from './editor/MissingContent';

export function EditorScreen({ route: { params } }: ScreenProps<'Editor'>) {
  const { contentId } = params;
  const { user, workspaceId } = useCopy();
  const { item, posts } = useContentItem(contentId);
  if (item && item.ownerId !== user.userId) {
    return <ContentReader item={item} posts={posts} />;
  }
  // Typing outlives a deletion on another phone.
  const hasTyping = !!user.local.get(unsavedContent(workspaceId, contentId));
  return !contentId || item || hasTyping ? (
    <ContentEditor
      key={`${workspaceId}/${contentId}`}
      {...params}
      item={item}
      posts={posts}
    />
  ) : (
    <MissingContent />
  );
}
