import { act, render } from '@testing-library/react-native';
import { Keyboard, ScrollView, View } from 'react-native';
import { Field } from '../src/components/form/Field';
import { revealFirstError, RevealingScroll } from '../src/components/RevealingScroll';

const FRAME = { top: 100, bottom: 600 };
const SCROLLED = 1000;

/** Lays out a field in error at each of `tops`, and gives where the scroller is then sent. */
async function scrollFor(tops) {
  const form = render(
    <RevealingScroll>
      {tops.map((top) => (
        <Field key={top} error="Required" />
      ))}
    </RevealingScroll>,
  );
  const scrollTo = jest.fn();
  Object.assign(form.UNSAFE_getByType(ScrollView).instance, {
    scrollTo,
    scrollTop: SCROLLED,
    getBoundingClientRect: () => FRAME,
  });
  form.UNSAFE_getAllByType(Field).forEach((field, index) => {
    const box = { top: tops[index], bottom: tops[index] + 80 };
    field.findByType(View).instance.getBoundingClientRect = () => box;
  });
  act(revealFirstError);
  await new Promise(requestAnimationFrame);
  form.unmount();
  return scrollTo.mock.lastCall?.[0].y;
}

test('the topmost error comes down to the top of the view', async () => {
  expect(await scrollFor([300, -200])).toBe(SCROLLED - 308);
});

test('an error in view moves nothing, unless the keyboard covers it', async () => {
  expect(await scrollFor([400])).toBeUndefined();
  jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce({ screenY: 350 });
  expect(await scrollFor([400])).toBe(SCROLLED + 138);
});
