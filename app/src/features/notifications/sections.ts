import Bell from 'lucide-react-native/icons/bell';
import { holding, screen, type ScreenEntry, type Section } from '../../core/sections';
import { useUnreadCount } from './queries';

declare module '../../core/navigation' {
  interface Screens {
    Inbox: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsSections: Section[] = [
  {
    path: 'notifications',
    label: 'notifications.title',
    icon: Bell,
    isFor: holding('notifications.read'),
    screens: [screen('Inbox', '', () => import('./InboxScreen'))],
    useCount: useUnreadCount,
  },
];

/** Preferences are the person's, whichever residence they are in. */
export const notificationsScreens: ScreenEntry[] = [
  screen('NotificationSettings', 'profile/notifications', () => import('./NotificationSettingsScreen')),
];
