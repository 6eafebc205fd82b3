import { act, screen } from '@testing-library/react-native';
import { keys } from '../src/api/keys';
import { currentAccount } from '../src/api/session';
import { Page } from '../src/components/Page';
import { MatchDetail } from '../src/features/matches/screens/MatchDetail';
import { fill, openApp, see, settled, tap } from './support/app';
import { holdReply } from './support/network';
import { fixture } from './support/scenes';
import { world } from './support/server';
import { cutSocket } from './support/sockets';

const client = () => currentAccount().queryClient;

test('with no socket, a write leaves out of date all that shows its record, and no more', async () => {
  const team = await world.team();
  cutSocket();
  await openApp({ as: team.captain, at: `teams/form/${team.id}` });
  await fill('Team name', 'Renamed Rovers');
  const kept = [keys.match('a'), [...keys.challenges, 'a'], keys.team('other'), keys.ground('a')];
  for (const key of kept) client().setQueryData(key, {});
  await tap('Save changes');
  await settled();
  const invalidated = kept.filter((key) => client().getQueryState(key).isInvalidated);
  expect(invalidated).toEqual(kept.slice(0, 2));
});

test('a refetch that brings nothing new does not draw a match again', async () => {
  const { home, at } = await fixture();
  cutSocket();
  await openApp({ as: home.captain, at });
  await see('Maybe');
  await settled();
  // A screen that is drawn again gives its page new props.
  const drawing = () => screen.UNSAFE_getByType(MatchDetail).findByType(Page).props;
  const before = drawing();
  const held = holdReply(`GET /${at}`);
  client().invalidateQueries({ queryKey: keys.anyMatch });
  await act(await held);
  await settled();
  expect(drawing() === before).toBe(true);
});
