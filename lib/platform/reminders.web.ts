/** A closed page cannot show a notification, so browsers are offered no reminder. */
export const reminderScheduler = null;
