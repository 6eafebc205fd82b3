import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { groupsOf } from '#rules/line-up.js';

/**
 * A line-up's `groups`. After `hold()` every row stays where it is, so that none moves under the
 * finger, until `release()` or until the screen is left. A timer could end just as a finger lands.
 */
export function useHeldGroups(lineUp) {
  const [held, setHeld] = useState(null);
  const release = useCallback(() => setHeld(null), []);
  useFocusEffect(useCallback(() => release, [release]));
  const hold = () => setHeld((earlier) => earlier ?? lineUp);
  if (!held) return { groups: groupsOf(lineUp), hold, release };

  const spots = new Map(held.map(({ userId, group }, index) => [userId, { group, index }]));
  // Someone who joins meanwhile goes last.
  const newcomer = { group: held.at(-1).group, index: held.length };
  const spotOf = ({ userId }) => spots.get(userId) ?? newcomer;
  const asHeld = [...lineUp].sort((a, b) => spotOf(a).index - spotOf(b).index);
  return { groups: groupsOf(asHeld, (member) => spotOf(member).group), hold, release };
}
