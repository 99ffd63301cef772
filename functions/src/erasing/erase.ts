import type { Server } from '../server';
import { ignoreLostRace, recordOf } from '../store/documents';
import { eraseAccount } from './eraseAccount';
import { eraseMember } from './eraseMember';
import { eraseWorkspace } from './eraseWorkspace';
import { erasures, SETTLING_MS, type Erasure } from './erasures';

function eraseTarget(server: Server, { target, createdAt }: Erasure) {
  switch (target.kind) {
    case 'member':
      return eraseMember(server, target.workspaceId, target.userId);
    case 'workspace':
      return eraseWorkspace(server, target.workspaceId);
    case 'account':
      return eraseAccount(server, target, createdAt);
  }
}

/** Runs at once, and again when every call that was under way has ended and can write nothing more. */
export async function erase(server: Server, erasureId: string): Promise<void> {
  const ref = erasures(server).doc(erasureId);
  const snapshot = await ref.get();
  const erasure = recordOf<Erasure>(snapshot);
  const beganAt = server.clock.now();
  const claim =
    erasure &&
    (await ref
      .update(
        { dueAt: beganAt + SETTLING_MS },
        { lastUpdateTime: snapshot.updateTime },
      )
      .catch(ignoreLostRace));
  if (!erasure || !claim) {
    return;
  }
  await eraseTarget(server, erasure);
  if (beganAt >= erasure.createdAt + SETTLING_MS) {
    await ref.delete({ lastUpdateTime: claim.writeTime }).catch(ignoreLostRace);
  }
}
