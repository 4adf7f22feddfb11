export { NextReminder } from './components/NextReminder';
export { NotificationSetting } from './components/NotificationSetting';
export { ReminderNotifications } from './components/ReminderNotifications';
export { RemindersScreen } from './screens/RemindersScreen';
