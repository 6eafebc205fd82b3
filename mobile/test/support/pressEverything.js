import { act, screen } from '@testing-library/react-native';
import { Linking, Switch } from 'react-native';
import { Tappable } from '../../src/components/Tappable';
import { topLayer } from './app';
import { wordsOf } from './matchers';

const WAYS_OUT = ['navigate', 'push', 'replace', 'popTo', 'goBack', 'dispatch'];
// These would shut a sheet or dialog before the rest of it was tried, or end the session.
const SKIPPED = ['Close', 'Cancel', 'Sign out'];
const MOST_IN_A_GROUP = 3;

// The type comes first, since each read of `props` walks up the whole tree.
const isEnabledControl = (node) => [Tappable, Switch].includes(node.type) && !node.props.disabled;

const nameOf = (control) => control.props.label ?? wordsOf(control);

/**
 * Presses each enabled control of a screen once, and of each sheet and dialog that opens on the
 * way, without leaving the screen. Of controls that differ only in their figures it tries a few.
 */
export async function pressEverything(Screen) {
  Linking.openURL.mockResolvedValue();
  const pressed = new Set();
  const counts = new Map();
  const groupOf = (control) => nameOf(control).replace(/\d+/g, '');

  for (;;) {
    const page = screen.UNSAFE_getByType(Screen);
    WAYS_OUT.forEach((way) => (page.props.navigation[way] = () => {}));
    const layer = topLayer();
    const idOf = (control) => `${layer?.props.label}: ${nameOf(control)}`;
    const next = (layer ?? page)
      .findAll(isEnabledControl)
      .filter((control) => !SKIPPED.includes(nameOf(control)) && !pressed.has(idOf(control)))
      .findLast((control) => (counts.get(groupOf(control)) ?? 0) < MOST_IN_A_GROUP);
    if (!next && !layer) return;
    if (next) {
      pressed.add(idOf(next));
      counts.set(groupOf(next), (counts.get(groupOf(next)) ?? 0) + 1);
    }
    const { onPress, onValueChange, value } = next?.props ?? {
      onPress: layer.props.onClose,
    };
    await act(async () => void (onPress ? onPress() : onValueChange?.(!value)));
  }
}
