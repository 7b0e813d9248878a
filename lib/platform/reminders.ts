import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const REMINDER_ID = 'review-date';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export interface Reminder {
  title: string;
  body: string;
  date: Date;
}

/** Manages the app's one local notification. */
export interface ReminderScheduler {
  requestPermission: () => Promise<boolean>;
  schedule: (reminder: Reminder) => Promise<void>;
  cancel: () => Promise<void>;
}

export const reminderScheduler: ReminderScheduler | null = {
  async requestPermission() {
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async schedule({ title, body, date }) {
    // Without a handler, a notification that is due while the app is open is dropped.
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.DEFAULT;
      await Notifications.setNotificationChannelAsync(REMINDER_ID, { name: title, importance });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: REMINDER_ID,
      },
    });
  },

  cancel() {
    return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
  },
};
