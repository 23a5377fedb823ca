export const notifications = {
  title: 'Notifications',
  bellLabel_one: 'Notifications, {{count}} unread',
  bellLabel_other: 'Notifications, {{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  allMarkedRead: 'You are all caught up',
  empty: 'No notifications yet',
  channelName: 'Visit updates',
  permission: {
    question: 'Get updates on this phone?',
    off: 'Alerts are off on this phone',
    turnOn: 'Turn on',
    notNow: 'Not now',
    reasons: {
      customer:
        'We will tell you when your engineer is assigned, on the way and done.',
      engineer:
        'We will tell you when you get a job, and when one is moved or cancelled.',
      office:
        'We will tell you when a request needs an engineer or is cancelled.',
    },
  },
};
