// The phone's notification tray, behind the part of notifee's interface that the app uses.

const { AndroidImportance, AndroidStyle } = jest.requireActual(
  '@notifee/react-native/dist/types/NotificationAndroid',
);
const { AuthorizationStatus, EventType } = jest.requireActual(
  '@notifee/react-native/dist/types/Notification',
);

const { AlarmType, TriggerType } = jest.requireActual('@notifee/react-native/dist/types/Trigger');

const handlers = {};
const channels = new Map();
const categories = new Map();
const shown = new Map();
const scheduled = new Map();

/** `allows` is the user's answer to the next prompt, and `prompts` counts them. */
export const tray = {
  shown: () => [...shown.values()],
  /** Each as `{notification, trigger}`. */
  scheduled: () => [...scheduled.values()],
  channelOf: (notification) => channels.get(notification.android.channelId),
  categoryOf: (notification) => categories.get(notification.ios.categoryId),
  pressButton(notification, id) {
    const { pressAction } = notification.android.actions.find((each) => each.pressAction.id === id);
    return handlers.background({
      type: EventType.ACTION_PRESS,
      detail: { notification, pressAction },
    });
  },
  /** `where` is foreground or background. */
  press: (notification, where) =>
    handlers[where]({ type: EventType.PRESS, detail: { notification } }),
};

export function resetTray() {
  shown.clear();
  scheduled.clear();
  Object.assign(tray, { allows: true, prompts: 0, status: AuthorizationStatus.NOT_DETERMINED });
}

const settings = async () => ({ authorizationStatus: tray.status });

export const notifee = {
  __esModule: true,
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  default: {
    onBackgroundEvent: (handler) => (handlers.background = handler),
    onForegroundEvent: (handler) => (handlers.foreground = handler),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: settings,
    requestPermission() {
      tray.prompts += 1;
      tray.status = tray.allows ? AuthorizationStatus.AUTHORIZED : AuthorizationStatus.DENIED;
      return settings();
    },
    setNotificationCategories: async (all) => all.forEach((each) => categories.set(each.id, each)),
    createChannel: async (channel) => channels.set(channel.id, channel),
    async displayNotification(notification) {
      if (tray.status === AuthorizationStatus.AUTHORIZED) shown.set(notification.id, notification);
    },
    getDisplayedNotifications: async () => tray.shown().map((notification) => ({ notification })),
    cancelDisplayedNotification: async (id) => shown.delete(id),
    cancelDisplayedNotifications: async () => shown.clear(),
    createTriggerNotification: async (notification, trigger) =>
      scheduled.set(notification.id, { notification, trigger }),
    getTriggerNotificationIds: async () => [...scheduled.keys()],
    cancelTriggerNotification: async (id) => scheduled.delete(id),
  },
};
