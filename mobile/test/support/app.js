import { notifyManager } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { FlatList, Linking } from 'react-native';
import { URL_SCHEME } from '#rules/links.js';
import { currentAccount } from '../../src/api/session';
import App from '../../src/App';
import { LayerFrame } from '../../src/components/layers/LayerFrame';
import { saveToken } from '../../src/services/tokenStore';
import { sent } from './network';

// Twice the rest that api/refresher.js leaves between two refetches of a query.
const QUIET_MS = 500;

const user = userEvent.setup();

/**
 * Starts the whole app. `as` is someone from `world.user()`, and `at` a path from the route table. With
 * no `as`, it starts with whatever the phone holds.
 */
export async function openApp({ as, at } = {}) {
  if (as) await saveToken(as.token);
  Linking.getInitialURL.mockResolvedValue(at ? `${URL_SCHEME}://${at}` : null);
  render(<App />);
}

export async function restartApp({ at } = {}) {
  screen.unmount();
  await openApp({ at });
}

export const topLayer = () => screen.UNSAFE_queryAllByType(LayerFrame).at(-1);

/** What can be touched: the topmost sheet or dialog, if one is open. */
function inFront() {
  const layer = topLayer();
  return layer ? within(layer) : screen;
}

/** Like `findBy…`, in whatever is in front by then. `getBy…` would print the screen at each miss. */
function findInFront(by, ...args) {
  const miss = new Error('Not there yet');
  return waitFor(() => {
    const found = inFront()[`queryBy${by}`](...args);
    if (!found) throw miss;
    return found;
  }).catch(() => inFront()[`getBy${by}`](...args));
}

/** Waits for the control to be there and enabled, then presses it. */
export async function tap(name, role = 'button') {
  await user.press(await findInFront('Role', role, { name, disabled: false }));
}

export async function fill(label, text) {
  fireEvent.changeText(await findInFront('LabelText', label), text);
}

/** Until nothing is being fetched, and the screens have drawn what came. */
export async function settled() {
  await waitFor(() => expect(currentAccount().queryClient.isFetching()).toBe(0));
  // React Query tells the screens a tick after it has stored a reply.
  await act(() => new Promise(notifyManager.schedule));
}

/**
 * For a test that something does not happen: until the app has sent nothing for longer than it ever
 * holds back a refetch, and has drawn every reply.
 */
export async function quiet() {
  let before;
  do {
    before = sent.length;
    await settled();
    await new Promise((resolve) => setTimeout(resolve, QUIET_MS));
  } while (sent.length !== before);
  await settled();
}

/** The list in front. */
export const list = () => screen.UNSAFE_getAllByType(FlatList).at(-1);

export const see = (text) => screen.findByText(text);
