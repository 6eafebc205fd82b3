import { render, screen } from '@testing-library/react-native';
import { Text } from '../src/components/Text';

const ACUTE = '\u0301';
const STORED = `\u202eK${ACUTE.repeat(48)}s`;
const SHOWN = `K${ACUTE.repeat(5)}s`;

test('stored text cannot reorder or cover what is around it', () => {
  render(
    <>
      <Text>{STORED}</Text>
      <Text>{STORED} won</Text>
    </>,
  );
  expect(screen.getByText(SHOWN)).toBeOnTheScreen();
  expect(screen.getByText(`${SHOWN} won`)).toBeOnTheScreen();
});
