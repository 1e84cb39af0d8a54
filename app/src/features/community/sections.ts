import { communityApi } from '@resident/domain/features/community/contract';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Shield from 'lucide-react-native/icons/shield';
import { useRead } from '../../core/reads';
import { holding, screen, type Section } from '../../core/sections';
import { conversationScreen } from './surface';

declare module '../../core/navigation' {
  interface Screens {
    Board: { topic?: string; search?: string } | undefined;
    NewThread: undefined;
    Dms: undefined;
    Conversation: { conversationId: string };
    Dm: { conversationId: string };
    Moderation: { reviewId?: string } | undefined;
    Review: { reviewId: string };
    CommunitySettings: undefined;
  }
}

export const communitySections: Section[] = [
  {
    path: 'community',
    label: 'community.title',
    icon: MessagesSquare,
    isFor: holding('community.use'),
    screens: [
      screen('Board', '', () => import('./BoardScreen')),
      screen('NewThread', 'new', () => import('./NewThreadScreen')),
      screen('Dms', 'messages', () => import('./DmsScreen')),
      { ...conversationScreen, path: 'threads/:conversationId' },
      { ...conversationScreen, name: 'Dm', path: 'messages/:conversationId' },
    ],
    useCount: () => useRead(communityApi.standing).data?.unreadDms,
  },
  {
    path: 'moderation',
    label: 'community.moderation.title',
    icon: Shield,
    isFor: holding('community.moderate'),
    screens: [
      screen('Moderation', '', () => import('./staff/ModerationScreen')),
      screen('CommunitySettings', 'settings', () => import('./staff/CommunitySettingsScreen')),
      screen('Review', ':reviewId', () => import('./staff/ReviewScreen')),
    ],
    useCount: () => useRead(communityApi.reviewCount).data?.open,
  },
];
