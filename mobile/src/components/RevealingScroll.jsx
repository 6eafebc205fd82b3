import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { NavigationContext } from '@react-navigation/native';
import { Keyboard, ScrollView } from 'react-native';
import { space } from '../theme/tokens';

const MARGIN = space.sm;

const Scroller = createContext(null);
const listeners = new Set();

/** Scrolls the page or sheet in front to its topmost error, once the next render has drawn it. */
export const revealFirstError = () => listeners.forEach((listener) => listener());

/** Gives a function that scrolls a view of this page or sheet into sight. */
export const useReveal = () => useContext(Scroller).reveal;

/** Gives the ref for a view that holds an error while `isShown`. Its `input` takes the focus. */
export function useErrorRef(isShown, input) {
  const errors = useContext(Scroller)?.errors;
  const view = useRef(null);
  useEffect(() => {
    if (!isShown) return;
    const error = { view, input };
    errors?.add(error);
    return () => errors?.delete(error);
  }, [errors, input, isShown]);
  return view;
}

/** Moves no further than it must. Of a view that is too tall, it shows the top. */
function scrollIntoView(scroller, view, covered) {
  const frame = scroller.getBoundingClientRect();
  const { top, bottom } = view.getBoundingClientRect();
  // A browser has no such figure, and makes room for its keyboard itself.
  const keyboardTop = Keyboard.metrics?.()?.screenY ?? Infinity;
  const roomAbove = top - frame.top - MARGIN;
  const hiddenBelow = bottom + MARGIN - Math.min(frame.bottom - covered, keyboardTop);
  const distance = Math.min(roomAbove, Math.max(hiddenBelow, 0));
  if (distance === 0) return;
  scroller.scrollTo({ y: Math.max(scroller.scrollTop + distance, 0), animated: false });
}

const topOf = (error) => error.view.current.getBoundingClientRect().top;

function goToFirst({ errors, reveal }) {
  const [first] = [...errors].sort((a, b) => topOf(a) - topOf(b));
  if (!first) return;
  reveal(first.view.current);
  first.input?.current.focus();
}

/**
 * The ScrollView of a page or sheet, or the one given `as`, which can bring its children into sight.
 * `covered` is how much of its foot lies under something that floats.
 */
export function RevealingScroll({ as: Scroll = ScrollView, covered = 0, ...props }) {
  const navigation = useContext(NavigationContext);
  const scroller = useRef(null);
  const [errors] = useState(() => new Set());
  const context = useMemo(
    () => ({ errors, reveal: (view) => scrollIntoView(scroller.current, view, covered) }),
    [errors, covered],
  );

  // Going through state puts the scroll after the render that draws the errors.
  const [request, setRequest] = useState(null);
  useEffect(() => {
    const listener = () => navigation?.isFocused() !== false && setRequest({ ...context });
    listeners.add(listener);
    return () => listeners.delete(listener);
  }, [navigation, context]);
  useEffect(() => {
    if (!request) return;
    // A sheet gets its screen's props a commit late.
    const frame = requestAnimationFrame(() => goToFirst(request));
    return () => cancelAnimationFrame(frame);
  }, [request]);

  return (
    <Scroller value={context}>
      <Scroll ref={scroller} {...props} />
    </Scroller>
  );
}
