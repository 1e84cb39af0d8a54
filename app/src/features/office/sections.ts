import { officeApi } from '@resident/domain/features/office/contract';
import Building from 'lucide-react-native/icons/building';
import Inbox from 'lucide-react-native/icons/inbox';
import { useRead } from '../../core/reads';
import { holding, screen, type Section } from '../../core/sections';
import { conversationScreen } from '../community/surface';

declare module '../../core/navigation' {
  interface Screens {
    Office: undefined;
    OfficeContacts: undefined;
    OfficeInbox: { filter?: string; conversationId?: string } | undefined;
  }
}

export const officeSections: Section[] = [
  {
    path: 'office',
    label: 'office.title',
    icon: Building,
    isFor: (membership) => holding('office.write')(membership) && !holding('office.answer')(membership),
    screens: [screen('Office', '', () => import('./OfficeScreen')), conversationScreen],
    useCount: () => useRead(officeApi.list).data?.items[0]?.unread,
  },
  {
    path: 'inbox',
    label: 'office.inbox',
    icon: Inbox,
    isFor: holding('office.answer'),
    screens: [
      screen('OfficeInbox', '', () => import('./staff/OfficeInboxScreen')),
      screen('OfficeContacts', 'contacts', () => import('./staff/OfficeContactsScreen')),
      conversationScreen,
    ],
    useCount: () => useRead(officeApi.count).data?.waiting,
  },
];
