import { grantPlan } from '../../../functions/src/billing/entitlements';
import { startTeam } from '../team';

/** Reads rows of a name and its cells, under a line of headings. */
export function rowsOf(table) {
  return table
    .trim()
    .split('\n')
    .slice(1)
    .map(line => line.trim().split(/ +/))
    .map(([name, ...cells]) => [name, cells]);
}

/** The seven callers in the tables' order, each with the team whose workspace they aim at. */
export async function gatherCast(world) {
  const [team, lapsed, stranger, invited, removed] = await Promise.all([
    startTeam(world),
    world.signUp({ tier: 'elite' }),
    world.signUp({ tier: 'elite' }),
    world.signUp({ tier: 'none' }),
    world.signUp({ tier: 'none' }),
  ]);
  const { lead, member, workspaceId } = team;
  for (const { email } of [invited, removed]) {
    await lead.api('invitations.send', { workspaceId, email });
  }
  await removed.api('invitations.accept', { workspaceId });
  await lead.api('members.remove', { workspaceId, userId: removed.id });
  const lapsedTeam = await startTeam(world, { lead: lapsed, member });
  await grantPlan(
    world,
    lapsed.id,
    { tier: 'elite', expiresAt: Date.now() - 1 },
    Date.now(),
  );

  return [
    { role: 'signed out', team },
    { role: 'stranger', team, person: stranger },
    { role: 'invited', team, person: invited },
    { role: 'member', team, person: member },
    { role: 'removed', team, person: removed },
    { role: 'owner', team, person: lead },
    { role: 'lapsed', team: lapsedTeam, person: lapsed },
  ];
}
