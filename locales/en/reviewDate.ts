export const reviewDate = {
  next: 'Next review: {{date}}',
  dueSince: 'Review due since {{date}}',
  due: 'Time to look at your rules again',
  dueHelp: 'Do they still fit your life? Read them together when you have a quiet moment.',
  readRules: 'Review our rules',
  stillRight: 'Still right for us',
  marked: 'Marked as reviewed',
  remindMe: 'Remind me on that day',
  permissionDenied:
    "Notifications are off for Koyubi. Allow them in your phone's settings, then try again.",
  reminderTitle: 'Koyubi reminder',
  reminderBody: 'Today is the day you chose to check in.',
};
