import { invalidate } from '../../api/changes';
import { keys } from '../../api/keys';
import { sizes } from '../../theme/tokens';

const ofTeam = { keyOf: (team) => keys.team(team.id), recordKind: 'team' };

/**
 * What the app adds to each of the rules' `IMAGE_KINDS`. An upload to `route` answers with the
 * record, of `recordKind`, that is cached under `keyOf(record)` and names the image in `field`,
 * which for a gallery is a list. `corner` is the frame's radius as a share of its height, and
 * `fitsWhole` lets the picture shrink until all of it is in the frame.
 */
export const KINDS = {
  avatar: {
    route: /\/avatar$/,
    field: 'avatarUrl',
    keyOf: () => keys.me,
    recordKind: 'me',
    corner: 0.5,
    fitsWhole: true,
  },
  logo: {
    ...ofTeam,
    route: /\/logo$/,
    field: 'logoUrl',
    corner: sizes.logoCorner,
    fitsWhole: true,
  },
  banner: {
    ...ofTeam,
    route: /\/banner$/,
    field: 'bannerUrl',
    corner: 0.13,
  },
  photo: {
    route: /\/photos$/,
    field: 'photos',
    keyOf: (ground) => keys.ground(ground.id),
    recordKind: 'ground',
    corner: 0.08,
  },
};

export const kindAt = (url) => Object.keys(KINDS).find((kind) => KINDS[kind].route.test(url));

/** Takes only the image from a reply: a logo and a banner may answer in either order. */
export async function storeImage(queryClient, kind, record) {
  const { field, keyOf, recordKind } = KINDS[kind];
  const queryKey = keyOf(record);
  // A read that began before the upload would put the older image back.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, (known) => ({ ...(known ?? record), [field]: record[field] }));
  invalidate(queryClient, { [recordKind]: record.id });
}
