import { AppState } from 'react-native';
import { fetchClock } from './api/deployment';
import { readStoredSession } from './api/storedSession';
import { remindersFor, scheduleReminders } from './features/matches/localReminders';
import { answerFromTray } from './features/notices/answerFromTray';
import { INBOX_REQUEST, showMissed } from './features/notices/tray';
import { Notifier } from './services/notifier';

// What the phone does while the app is closed. Android runs this with no screen mounted.

async function catchUp() {
  // In front, the socket does all this.
  if (AppState.currentState === 'active' || (await Notifier.permission()) !== 'on') return;
  const session = await readStoredSession();
  if (!session) return Notifier.reset();
  try {
    const [me, home, inbox] = await Promise.all([
      session.request({ url: '/me' }),
      session.request({ url: '/home' }),
      session.request(INBOX_REQUEST),
      fetchClock(),
    ]);
    if (!(await session.isCurrent())) return;
    await Promise.all([showMissed(inbox.items, me), scheduleReminders(remindersFor(home, me))]);
    await session.renewIfDue();
  } catch (error) {
    // Any other failure leaves it to the next time.
    if (error.status === 401 && (await session.isCurrent())) await Notifier.reset();
  }
}

async function onAction(state, data) {
  await answerFromTray(state, data);
  await catchUp();
}

/** Call it as the bundle loads. */
export const handleBackground = () => Notifier.inBackground({ onWake: catchUp, onAction });
