import { createPresses } from './presses';

// Plain http has no service workers, and Safari on a phone has no notifications in a tab.
const available = 'serviceWorker' in navigator && 'Notification' in window;

// A timer set for longer than this fires at once.
const LONGEST_TIMER = 2 ** 31 - 1;
let timers = [];

const presses = createPresses();
navigator.serviceWorker?.addEventListener('message', ({ data }) => presses.report(data));

const isOn = () => available && Notification.permission === 'granted';

async function displayed(filter) {
  if (!isOn()) return [];
  const registration = await navigator.serviceWorker.getRegistration();
  return (await registration?.getNotifications(filter)) ?? [];
}

const close = async (filter) => (await displayed(filter)).forEach((each) => each.close());

export const Notifier = {
  async permission() {
    if (!available) return 'unavailable';
    return isOn() ? 'on' : 'off';
  },

  async register() {
    if (available) await Notification.requestPermission();
    return Notifier.permission();
  },

  openSettings: null,

  /** Only Web Push could wake a closed page. */
  startWaking() {},

  async onMessage({ tag, title, body, quiet, data }) {
    if (!isOn()) return;
    const options = { tag, body, data, silent: quiet, renotify: !quiet };
    // Chrome on Android shows notifications only through a service worker, so every browser does.
    await (await navigator.serviceWorker.ready).showNotification(title, options);
  },

  /** A browser has no alarms, so these are shown only if the tab is still open. */
  async schedule(messages) {
    timers.forEach(clearTimeout);
    timers = messages
      .filter(({ delay }) => delay <= LONGEST_TIMER)
      .map((message) => setTimeout(Notifier.onMessage, message.delay, message));
  },

  onPress: presses.listen,

  shown: async () => (await displayed()).map(({ data }) => data),

  dismiss: (tag) => close({ tag }),

  clear: () => close(),

  reset: () => Promise.all([Notifier.schedule([]), close()]),
};
