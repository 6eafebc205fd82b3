import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm, useWatch } from 'react-hook-form';
import { FlatList } from 'react-native';
import { keys } from '../src/api/keys';
import { usePagedRead, useRead } from '../src/api/read';
import { useWrite } from '../src/api/write';
import { Button } from '../src/components/Button';
import { DateTimeInput } from '../src/components/DateTimeInput';
import { Failure } from '../src/components/Failure';
import { FormDateTime } from '../src/components/form/FormDateTime';
import { PagedList } from '../src/components/PagedList';
import { QueryState } from '../src/components/QueryState';
import { Text } from '../src/components/Text';
import { formatWhen } from '../src/utils/time';
import { openApp, see, tap } from './support/app';
import { breakRoute, loseReply, sent } from './support/network';
import { world } from './support/server';

// Each test supplies the app's only screen.
let MockScreen;
jest.mock('../src/navigation/routes', () => {
  const tab = { icon: 'cog', activeIcon: 'cog' };
  const Only = () => <MockScreen />;
  return { routes: [{ name: 'Only', component: Only, path: 'only', title: 'terms.appName', tab }] };
});

async function show(Screen, person) {
  MockScreen = Screen;
  await openApp({ as: person ?? (await world.user()) });
}

test('a retry after a lost reply creates one thing, and a later send is a new request', async () => {
  const captain = await world.user();
  const data = await world.teamFields({ name: 'Kings' });
  loseReply('POST /teams');
  await show(function Create() {
    const write = useWrite({
      send: () => ({ method: 'post', url: '/teams', data }),
      creates: true,
    });
    return (
      <>
        <Button title="Create" onPress={() => write.mutate()} />
        <Failure error={write.error} onRetry={write.retry} />
        <Text>{write.data?.name}</Text>
      </>
    );
  }, captain);
  await tap('Create');
  await tap('Retry');
  await see('Kings');
  expect((await captain.get('/teams?mine=true')).items).toHaveLength(1);

  await tap('Create');
  await see('Username taken');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a paged list loads page by page, and keeps its rows when a page fails', async () => {
  const captain = await world.user();
  for (let made = 0; made < 3; made++) await world.team({ captain });
  await show(function List() {
    const query = usePagedRead(keys.teams, '/teams', { params: { limit: 2 } });
    return <PagedList query={query} renderItem={(team) => <Text>Row {team.name}</Text>} />;
  }, captain);
  const rows = () => screen.queryAllByText(/^Row /);
  await waitFor(() => expect(rows()).toHaveLength(2));

  const mend = breakRoute('GET /teams');
  await act(async () => screen.UNSAFE_getByType(FlatList).props.onEndReached());
  await see(/Could not reach the server/);
  expect(rows()).toHaveLength(2);
  mend();
  await tap('Retry');
  await waitFor(() => expect(rows().length).toBeGreaterThan(2));
});

test('something that does not exist says so, and is not asked for again', async () => {
  const id = crypto.randomUUID();
  await show(function Detail() {
    const query = useRead(keys.team(id), `/teams/${id}`);
    return <QueryState query={query}>{(team) => <Text>{team.name}</Text>}</QueryState>;
  });
  await see('Not found');
  expect(sent.filter(({ route }) => route === `GET /teams/${id}`)).toHaveLength(1);
});

test('dates and times are entered and shown in the deployment’s zone', async () => {
  await show(function When() {
    const form = useForm({ defaultValues: { at: null } });
    const at = useWatch({ control: form.control, name: 'at' });
    return (
      <>
        <FormDateTime form={form} name="at" label="Kick-off" />
        <Text>{at ?? 'Incomplete'}</Text>
      </>
    );
  });
  await see('Kick-off');
  const [date, time] = screen.UNSAFE_getAllByType(DateTimeInput);
  fireEvent(date, 'change', '2031-03-06');
  await see('Incomplete');
  fireEvent(time, 'change', '06:00');
  await see('2031-03-06T00:15:00.000Z');

  const kickOff = '2031-03-06T00:15:00.000Z';
  expect(formatWhen(kickOff, '2031-03-05T18:14:00.000Z')).toBe('Tomorrow, 06:00');
  expect(formatWhen(kickOff, '2031-03-05T18:15:00.000Z')).toBe('Today, 06:00');
  expect(formatWhen(kickOff, '2030-12-01T00:00:00.000Z')).toBe('Thu 6 Mar 2031, 06:00');
});

test('a screen that throws leaves the tabs standing, and can be tried again', async () => {
  let broken = true;
  console.error.mockImplementation(() => {});
  await show(function Fragile() {
    if (broken) throw new Error('Broken');
    return <Text>Mended</Text>;
  });
  await see('Something went wrong');
  expect(screen.getByRole('tab')).toBeOnTheScreen();
  broken = false;
  await tap('Retry');
  await see('Mended');
});
