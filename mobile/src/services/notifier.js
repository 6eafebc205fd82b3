import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { i18n } from '../i18n/i18n';
import { colors } from '../theme/tokens';
import { createPresses } from './presses';
import { setWakeTask, startWaking, stopWaking } from './waking';

// On Android the channel decides whether a notification sounds and pops.
const LOUD = { id: 'notices', importance: AndroidImportance.HIGH, sound: 'default' };
const QUIET = { id: 'updates', importance: AndroidImportance.LOW };

const QUESTION = 'can-you-play';
const BUTTONS = ['yes', 'no'];

let onButton;
const presses = createPresses();
const dataOf = ({ notification }) => JSON.parse(notification.data.json);
const reportPress = (detail) => presses.report(dataOf(detail));

async function onEvent({ type, detail }) {
  if (type === EventType.PRESS) reportPress(detail);
  if (type !== EventType.ACTION_PRESS) return;
  // Android keeps a closed app running until this settles.
  await Promise.allSettled([onButton(detail.pressAction.id, dataOf(detail))]);
}

// Notifee wants its background handler set as the bundle loads, before any screen.
notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent(onEvent);

// Android reads a notification's words as HTML, and they hold names that users typed.
const asText = (words) =>
  Platform.OS === 'android' ? words.replace(/&/g, '&amp;').replace(/</g, '&lt;') : words;

const toPermission = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'on' : 'off';

/** Yes and No, as each system takes them. Neither opens the app. */
async function answerButtons() {
  const actions = BUTTONS.map((id) => ({ id, title: i18n.t(`terms.answer.${id}`) }));
  await notifee.setNotificationCategories([{ id: QUESTION, actions }]);
  return {
    android: { actions: actions.map(({ id, title }) => ({ title, pressAction: { id } })) },
    ios: { categoryId: QUESTION },
  };
}

async function toNotification({ tag, title, body, quiet, asks, data }) {
  const buttons = asks ? await answerButtons() : {};
  const channel = quiet ? QUIET : LOUD;
  await notifee.createChannel({ ...channel, name: i18n.t(`inbox.channels.${channel.id}`) });
  return {
    id: tag,
    title: asText(title),
    body: asText(body),
    data: { json: JSON.stringify(data) },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: colors.accent,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
      ...buttons.android,
    },
    ios: { ...(quiet ? { interruptionLevel: 'passive' } : { sound: 'default' }), ...buttons.ios },
  };
}

let scheduling;

async function replaceScheduled(due) {
  const wanted = due.map(({ message }) => message.tag);
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!wanted.includes(id)) await notifee.cancelTriggerNotification(id);
  }
  for (const { message, at } of due) {
    const notification = await toNotification(message);
    // Notifee refuses a time that has passed.
    if (at <= Date.now()) continue;
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // Inexact, so it needs no special permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

/** The system's notifications. A push vendor would replace this module and nothing else. */
export const Notifier = {
  /** Resolves to `on`, `off`, or `unavailable` where the system has none. */
  permission: async () => toPermission(await notifee.getNotificationSettings()),

  /** Asks the user, if the system still lets it, and resolves to the permission. */
  register: async () => toPermission(await notifee.requestPermission()),

  /** Where a refusal can be undone. Null on the web. */
  openSettings: () => Linking.openSettings(),

  /** Sets what runs with no screen: `onWake()` now and then, and `onAction(id, data)` for a button. */
  inBackground({ onWake, onAction }) {
    setWakeTask(onWake);
    onButton = onAction;
  },

  /** Asks the system to wake the app from now on, until `reset`. */
  startWaking,

  /**
   * Shows a message, in place of any with the same `tag`. One that `asks` has Yes and No buttons.
   * A press gives `data` back.
   */
  onMessage: async (message) => notifee.displayNotification(await toNotification(message)),

  /** Makes these the only messages that wait to be shown, each after its `delay` in milliseconds. */
  schedule(messages) {
    const due = messages.map(({ delay, ...message }) => ({ message, at: Date.now() + delay }));
    // One call at a time, so that a sign-out's is not overtaken by the one before it.
    scheduling = Promise.allSettled([scheduling]).then(() => replaceScheduled(due));
    return scheduling;
  },

  /** Returns a function that stops. */
  onPress(listener) {
    // iOS reports the press that started the app as an event. Android has to be asked.
    if (Platform.OS === 'android') {
      notifee.getInitialNotification().then((initial) => initial && reportPress(initial));
    }
    return presses.listen(listener);
  },

  /** The `data` of each message in the tray. */
  async shown() {
    const displayed = await notifee.getDisplayedNotifications();
    // Android also lists the summaries that it makes itself.
    const texts = displayed.map(({ notification }) => notification.data?.json).filter(Boolean);
    return texts.map((json) => JSON.parse(json));
  },

  dismiss: (tag) => notifee.cancelDisplayedNotification(tag),

  /** Empties the tray, and leaves what is scheduled. */
  clear: () => notifee.cancelDisplayedNotifications(),

  /** For when nobody is signed in: nothing shown, nothing scheduled, and no more waking. */
  async reset() {
    await Promise.all([Notifier.schedule([]), Notifier.clear()]);
    await stopWaking();
  },
};
