export const inbox = {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  label: '{{sentence}}, {{when}}',
  unreadLabel: 'New: {{sentence}}, {{when}}',
  justNow: 'Just now',
  dismiss: 'Dismiss',
  empty: 'Nothing yet',
  emptyHint: 'Join requests, challenges and match news arrive here.',
  offer: {
    message: 'Get an alert when news arrives while you are in another app.',
    turnOn: 'Turn on alerts',
    blocked: 'Alerts are off',
    blockedOnPhone: 'Allow them in your phone’s settings. Everything still arrives here.',
    blockedInBrowser: 'Allow them in your browser’s site settings. Everything still arrives here.',
    openSettings: 'Open settings',
  },
  channels: { notices: 'Team and match news', updates: 'Quiet updates' },
};
