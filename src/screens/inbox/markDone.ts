import { showProblem, showToast } from '../../components/Toast';
import { setDone } from '../../data/actions/inbox';
import type { WorkspaceCopy } from '../../data/copy/WorkspaceCopy';
import { problemOf } from '../../domain/errors';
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
): void {
  const ids = items.filter(item => canBecome(done, item)).map(item => item.id);
  const report = (error: unknown) => showProblem(problemOf(error));
  const undo = {
    label: 'Undo',
    onPress: () => setDone(copy, ids, !done).catch(report),
  };
  setDone(copy, ids, done).then(
    () =>
      showToast(
        `${plural(ids.length, 'message')} ${done ? 'marked Done' : 'reopened'}`,
        undo,
      ),
    report,
  );
}
