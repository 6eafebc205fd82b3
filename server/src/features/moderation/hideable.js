import { found } from '../../services/refusal.js';
import { readTeam } from '../access/members.js';
import { cancelOpenChallenges } from '../challenges/actions.js';
import { announceRewritten } from '../chat/actions.js';
import { cancelFutureBookings } from '../grounds/actions.js';
import { groundChanged, readGround } from '../grounds/ground.js';
import { setImagesHidden } from '../images/store.js';
import { cancelUpcomingMatches } from '../matches/cancel.js';
import { notify } from '../notices/notify.js';
import { endAllRequests } from '../rosters/requests.js';
import { callOffTournament, reinstateTournament } from '../tournaments/call-off.js';
import { settleDraw, settleDrawsOf } from '../tournaments/draw/settle.js';

function tell(work, userIds, kind, { id, hiddenAt }) {
  work.changed(userIds, kind, id);
  const type = `${kind}_${hiddenAt ? 'hidden' : 'shown'}`;
  return notify(work, userIds, { type, [`${kind}Id`]: id, topic: `hidden ${id}` });
}

const rowOf = (table) => async (db, id) => found(await db(table).where({ id }).first());

/**
 * What the operator can hide. `announce` follows a change either way, `endBusiness` cancels what
 * was ahead, and `resume` is given the record as it was while hidden.
 */
export const HIDEABLE = {
  team: {
    table: 'teams',
    read: readTeam,
    async announce(work, team) {
      await setImagesHidden(work, [team.logoUrl, team.bannerUrl], team.hiddenAt);
      await tell(work, team.memberIds, 'team', team);
    },
    async endBusiness(work, team) {
      await endAllRequests(work, team);
      await cancelOpenChallenges(work, team.id);
      await settleDrawsOf(work, team.id);
      await cancelUpcomingMatches(work, team.id);
    },
    resume: (work, team) => settleDrawsOf(work, team.id),
  },

  ground: {
    table: 'grounds',
    read: readGround,
    async announce(work, ground) {
      await setImagesHidden(work, ground.photos, ground.hiddenAt);
      groundChanged(work, ground);
      await tell(work, [ground.ownerId], 'ground', ground);
    },
    endBusiness: (work, ground) => cancelFutureBookings(work, { ...ground, hiddenAt: work.now }),
  },

  tournament: {
    table: 'tournaments',
    read: rowOf('tournaments'),
    async announce(work, tournament) {
      await settleDraw(work, tournament.id);
      await tell(work, [tournament.organiserId], 'tournament', tournament);
    },
    async endBusiness(work, { id, endDate }, today) {
      if (endDate >= today) await callOffTournament(work, id);
    },
    // One that is called off is in no list, so it could not be shown again without this.
    async resume(work, { id, organiserId, cancelledAt, hiddenAt }) {
      const organiser = await work.db('users').where({ id: organiserId, deletedAt: null }).first();
      if (organiser && cancelledAt === hiddenAt) await reinstateTournament(work, id);
    },
  },

  message: {
    table: 'messages',
    read: rowOf('messages'),
    announce: (work, { id }) => announceRewritten(work, { id }),
  },
};
