import { keys } from '../../api/keys';
import { colors, sizes } from '../../theme/tokens';

const WITH_TEAMS = [keys.teams, keys.home, keys.challenges, keys.anyMatch];
const ofTeam = { keyOf: (team) => keys.team(team.id), refreshes: WITH_TEAMS };

/**
 * What the app adds to each of the rules' `IMAGE_KINDS`. An upload to `route` answers with the
 * record that is cached under `keyOf(record)` and names the image in `field`, which for a gallery
 * is a list. `corner` is the frame's radius as a share of its height, and `backdrop` what shows
 * through clear pixels.
 */
export const KINDS = {
  avatar: {
    route: /\/avatar$/,
    field: 'avatarUrl',
    keyOf: () => keys.me,
    refreshes: [keys.anyTeam, keys.anyMatch],
    corner: 0.5,
    backdrop: colors.card,
  },
  logo: {
    ...ofTeam,
    route: /\/logo$/,
    field: 'logoUrl',
    corner: sizes.logoCorner,
    backdrop: colors.raised,
  },
  banner: {
    ...ofTeam,
    route: /\/banner$/,
    field: 'bannerUrl',
    corner: 0.13,
    backdrop: colors.card,
  },
  photo: {
    route: /\/photos$/,
    field: 'photos',
    keyOf: (ground) => keys.ground(ground.id),
    refreshes: [keys.grounds, keys.bookings],
    corner: 0.08,
    backdrop: colors.card,
  },
};

export const kindAt = (url) => Object.keys(KINDS).find((kind) => KINDS[kind].route.test(url));

/** Takes only the image from a reply: a logo and a banner may answer in either order. */
export async function storeImage(queryClient, kind, record) {
  const { field, keyOf, refreshes } = KINDS[kind];
  const queryKey = keyOf(record);
  // A read that began before the upload would put the older image back.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, (known) => ({ ...(known ?? record), [field]: record[field] }));
  for (const key of [queryKey, ...refreshes]) queryClient.invalidateQueries({ queryKey: key });
}
