import type { Actor, Backend } from '../actors';

export async function seedPlanning(
  _backend: Backend,
  _creator: Actor,
): Promise<void> {}
