import type { ToastPosition } from 'react-native-toast-message';
import { showFailure, showToast } from '../../components/Toast';
import { setDone } from '../../data/actions/inbox';
import type { WorkspaceCopy } from '../../data/copy/WorkspaceCopy';
import { isUnanswered, type InboxItem } from '../../domain/records/inboxItem';
import { plural } from '../../domain/text';

/** An answered item needs no Done, which would only take it out of the score. */
export function canBecome(done: boolean, item: InboxItem): boolean {
  return done
    ? isUnanswered(item)
    : item.done && !item.deletedAtSource && !item.moderated;
}

/** Marks items Done or not, and offers Undo. */
export function markDone(
  copy: WorkspaceCopy,
  items: readonly InboxItem[],
  done = true,
  toastPosition?: ToastPosition,
): void {
  const ids = items.filter(item => canBecome(done, item)).map(item => item.id);
  const undo = {
    label: 'Undo',
    onPress: () => setDone(copy, ids, !done),
  };
  setDone(copy, ids, done).then(
    () =>
      showToast(
        `${plural(ids.length, 'message')} ${done ? 'marked Done' : 'reopened'}`,
        undo,
        toastPosition,
      ),
    showFailure,
  );
}
