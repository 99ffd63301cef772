import type { CollectionName } from '../../domain/records/collections';
import { applyEffect, visibleEffects, type Effect } from '../outbox/action';
import type { Outbox } from '../outbox/Outbox';
import type { Source } from './Follower';
import type { Replica } from './Replica';

type Replicas = Record<CollectionName, Replica>;

/**
 * The server's answer usually arrives before its listener update. Keeping the effects on
 * records that have not changed since the call began saves the screen from flicking back.
 */
export function expectEffects(
  source: Source,
  replicas: Replicas,
  effects: Effect[],
): () => void {
  const keepers = effects.map(effect => {
    const replica = replicas[effect.collection];
    const { confirmed } = replica.collection;
    const atStart = effect.ids.map(replica.versionOf);
    return () => {
      const ids = effect.ids.filter(
        (id, place) => replica.versionOf(id) === atStart[place],
      );
      source.receive(
        replica,
        ids.flatMap(id => applyEffect(confirmed.get(id), effect) ?? []),
        effect.remove ? ids : [],
      );
    };
  });
  return () => keepers.forEach(keep => keep());
}

/** Lays the outbox over a workspace's copy. Returns the functions that end this. */
export function showOutbox(
  outbox: Outbox,
  source: Source,
  replicas: Replicas,
): (() => void)[] {
  const { workspaceId } = source;

  function redraw() {
    const effects = outbox.actions
      .get()
      .filter(action => action.workspaceId === workspaceId)
      .flatMap(visibleEffects);
    for (const { name, collection } of Object.values(replicas)) {
      collection.overlay(effects.filter(effect => effect.collection === name));
    }
  }

  redraw();
  return [
    outbox.actions.subscribe(redraw),
    outbox.onFirstTry(action =>
      expectEffects(
        source,
        replicas,
        action.workspaceId === workspaceId ? action.effects : [],
      ),
    ),
  ];
}
