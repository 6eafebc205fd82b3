// Jest's own matchers print all of React's tree behind an element, which takes seconds. A `waitFor`
// pays that at every poll that misses. These two judge the same, and print an element by its words.

export const wordsOf = (node) =>
  typeof node === 'string' ? node : node.children.map(wordsOf).join('');

function brief(value) {
  if (Array.isArray(value)) return value.map(brief);
  return value?.findAllByType ? `<${value.type.name ?? value.type}> ${wordsOf(value)}` : value;
}

const explain =
  ({ utils, isNot }, wanted, received) =>
  () =>
    `Expected ${isNot ? 'anything but ' : ''}${wanted}\nReceived: ${utils.printReceived(brief(received))}`;

export const briefMatchers = {
  toBeNull(received) {
    return { pass: received === null, message: explain(this, 'null', received) };
  },
  toHaveLength(received, length) {
    if (typeof received?.length !== 'number') throw new TypeError(`${received} has no length`);
    return {
      pass: received.length === length,
      message: explain(this, `a length of ${length}`, received),
    };
  },
};
