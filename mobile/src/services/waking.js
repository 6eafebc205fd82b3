import BackgroundFetch from 'react-native-background-fetch';

const SCHEDULE = {
  // In minutes, and the least that either system allows. The other settings are Android's.
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

let task;

// The system wakes an app less often if it fails to say that it has finished.
const finish = (taskId) => BackgroundFetch.finish(taskId);

async function run(taskId) {
  await Promise.allSettled([task?.()]);
  finish(taskId);
}

/** Sets what to do when the system wakes the app. */
export function setWakeTask(next) {
  task = next;
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
}

/** It never fails, though iOS refuses where Background App Refresh is off. */
export const startWaking = () =>
  Promise.allSettled([BackgroundFetch.configure(SCHEDULE, run, finish)]);

export const stopWaking = () => BackgroundFetch.stop();
