import type { InboxItem } from '../../domain/records/inboxItem';
import type { PlatformDef } from '../../domain/records/platform';

/** Why an item cannot be answered from here, if it cannot. */
export function obstacleTo(
  item: InboxItem,
  platform: PlatformDef,
): string | undefined {
  if (item.moderated) {
    return `This is hidden on ${platform.name}${
      item.moderated === 'banned' ? ', and its author is banned' : ''
    }.`;
  }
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
