import { render, screen } from '@testing-library/react-native';
import { Icon } from '../src/components/Icon';
import { TeamLogo } from '../src/components/TeamLogo';

test.each([
  ['a team shows its sport', { username: 'lions', sport: 'cricket' }, 'cricket'],
  ['a side that is only a name shows a shield', { id: null }, 'shield-outline'],
])('with no initials, %s', (_, team, icon) => {
  render(<TeamLogo team={{ ...team, name: '🦁🦁' }} />);
  expect(screen.UNSAFE_getByType(Icon).props.name).toBe(icon);
});
