import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fill, openApp } from './support/app';
import { rivals } from './support/chat';

// iOS reports a box's content size only when its layout changes, so a set height never grows.
test('the chat box has room to grow, and no set height', async () => {
  const { kings, at } = await rivals();
  await openApp({ as: kings.captain, at });
  await fill('Message', 'Bibs\nBalls\nWater');
  const style = StyleSheet.flatten(screen.getByLabelText('Message').props.style);
  expect(style.height).toBeUndefined();
  expect(style.maxHeight).toBeGreaterThan(2 * style.minHeight);
});
