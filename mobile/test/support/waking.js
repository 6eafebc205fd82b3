// The system's scheduler, behind the part of react-native-background-fetch that the app uses.

let headlessTask;
let onEvent;

export const backgroundFetch = {
  NETWORK_TYPE_ANY: 1,
  registerHeadlessTask: (task) => (headlessTask = task),
  configure: async (_settings, handler) => void (onEvent = handler),
  stop: async () => void (onEvent = null),
  finish: jest.fn(),
};

export const isWaking = () => Boolean(onEvent);

/** Wakes the app as Android does one that is closed, or as both systems do one still `running`. */
export async function wake({ running } = {}) {
  backgroundFetch.finish.mockClear();
  await (running ? onEvent('fetch') : headlessTask({ taskId: 'fetch', timeout: false }));
  expect(backgroundFetch.finish.mock.calls).toEqual([['fetch']]);
}
