import { useState } from 'react';
import { useRoute } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { Button } from '../src/components/Button';
import { useConfirm } from '../src/components/Confirm';
import { Sheet } from '../src/components/Sheet';
import { Text } from '../src/components/Text';
import { openApp, see, tap, topLayer } from './support/app';
import { world } from './support/server';

jest.mock('../src/navigation/routes', () => {
  const tab = { icon: 'cog', activeIcon: 'cog' };
  const Only = () => <MockScreen />;
  return { routes: [{ name: 'Only', component: Only, path: 'only', title: 'terms.appName', tab }] };
});

function MockScreen() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button title="Open" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Outer" onClose={() => setOpen(false)}>
        <Options closeAll={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

function Options({ closeAll }) {
  const confirm = useConfirm();
  const [step, setStep] = useState(null);
  const { name } = useRoute();
  if (step === 'broken') throw new Error('Broken');
  const ask = async () => (await confirm({ title: 'Sure?', confirmTitle: 'Yes' })) && closeAll();
  return (
    <>
      <Text>{`On ${name}`}</Text>
      <Button title="Break" onPress={() => setStep('broken')} />
      <Button title="More" onPress={() => setStep('more')} />
      <Sheet visible={step === 'more'} title="Inner" onClose={() => setStep(null)}>
        <Button title="Ask" onPress={ask} />
      </Sheet>
    </>
  );
}

async function openThrough(...buttons) {
  await openApp({ as: await world.user() });
  for (const name of buttons) await tap(name);
}

const reachable = () => screen.queryAllByRole('dialog').map(({ props }) => props['aria-label']);

test('a question over two sheets presents no Modal, and closes with them', async () => {
  await openThrough('Open', 'More', 'Ask');
  expect(screen.UNSAFE_queryAllByType('Modal')).toEqual([]);
  await tap('Yes');
  expect(topLayer()).toBeUndefined();
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test('a screen reader is taken to the topmost layer, and reaches nothing beneath', async () => {
  await openThrough('Open', 'More', 'Ask');
  expect(reachable()).toEqual(['Sure?']);
  expect(screen.getAllByRole('button')).toHaveLength(2);
  const [view, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([view.props['aria-label'], event]).toEqual(['Sure?', 'focus']);
});

test('Back closes one layer at a time, from the top', async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  await openThrough('Open', 'More', 'Ask');
  for (const left of [['Inner'], ['Outer'], []]) {
    await act(async () => expect([...listeners].at(-1)()).toBe(true));
    expect(reachable()).toEqual(left);
  }
});

test('a sheet belongs to its screen: it knows the route, and a crash in it spares the tabs', async () => {
  await openThrough('Open');
  await see('On Only');
  console.error.mockImplementation(() => {});
  await tap('Break');
  await see('Something went wrong');
  expect(screen.getByRole('tab')).toBeOnTheScreen();
});
