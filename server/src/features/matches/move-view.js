import { integer, maybeString, shape, string } from '../../http/shapes.js';
import { shownName } from '../access/hidden.js';

export const moveShape = shape({
  startAt: string,
  groundId: maybeString,
  groundName: maybeString,
  locationText: maybeString,
  byTeamId: string,
  version: integer,
});

const COLUMNS = [
  'movedAt',
  'moveVersion',
  'moveState',
  'moveByTeamId',
  'moveStartAt',
  'moveHasPlace',
  'moveGroundId',
  'moveLocationText',
];

export const selectMove = (query) =>
  query
    .leftJoin('grounds as move_ground', 'move_ground.id', 'matches.moveGroundId')
    .select(COLUMNS.map((column) => `matches.${column}`))
    .select({ moveGroundName: shownName(query.client, 'ground', 'move_ground') });

/** When and where a match would be if its unanswered proposal were accepted. It may have lapsed. */
export function readMove(row) {
  if (row.moveState !== 'proposed') return null;
  const [groundId, groundName, locationText] = row.moveHasPlace
    ? [row.moveGroundId, row.moveGroundName, row.moveLocationText]
    : [row.groundId, row.groundName, row.locationText];
  const { moveStartAt: startAt, moveByTeamId: byTeamId, moveVersion: version } = row;
  return { startAt, groundId, groundName, locationText, byTeamId, version };
}
