import { lockMatch } from '../../src/features/matches/lock.js';
import { seatStandIn } from '../../src/features/matches/stand-ins.js';

/** Makes `person`, or someone new, a stand-in for `team`. */
export async function bringIn(app, { id }, team, person) {
  person ??= await app.user();
  await app.context.transact(team.captain.id, async (work) => {
    const { match, teams } = await lockMatch(work, id);
    const side = teams.find((each) => each.id === team.id);
    await seatStandIn(work, { match, teams, team: side }, person.id);
  });
  return person;
}
