import { fireEvent, screen } from '@testing-library/react-native';

/** Turns iOS's picker to a `YYYY-MM-DD` or an `HH:mm`. A blank one opens at its first tap. */
export async function pickWallClock(label, value) {
  fireEvent.press(await screen.findByLabelText(label));
  const timestamp = Date.parse(value.includes(':') ? `2030-01-01T${value}Z` : value);
  fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp } });
}
