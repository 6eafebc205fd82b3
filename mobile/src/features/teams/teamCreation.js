import { isLeader } from '#rules/roster.js';
import { ANY } from '../../api/changes';
import { defineCreation } from '../../api/creations';
import { keys } from '../../api/keys';
import { PICTURE_KINDS, uploadPictures } from './teamPictures';
import { endDraft } from './useTeamDraft';

/** Its `extras` are the draft's pictures. */
export const teamCreation = defineCreation({
  url: '/teams',
  stores: (team) => keys.team(team.id),
  changes: { team: ANY },
  async finish(team, { formId, extras: pictures }, { storage }) {
    // The news can come days late, when the team has other pictures or other leaders.
    const lacking = PICTURE_KINDS.filter((kind) => !team[`${kind}Url`]);
    if (isLeader(team.viewer.role)) uploadPictures(team.id, pictures, lacking);
    await endDraft(storage, formId);
  },
});
