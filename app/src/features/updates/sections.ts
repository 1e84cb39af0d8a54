import Megaphone from 'lucide-react-native/icons/megaphone';
import { holding, screen, type Section } from '../../core/sections';

declare module '../../core/navigation' {
  interface Screens {
    Feed: undefined;
    Post: { postId: string };
    Posts: { status?: string; postId?: string } | undefined;
    NewPost: undefined;
    EditPost: { postId: string };
  }
}

const common = { label: 'updates.title', icon: Megaphone } as const;

export const updatesSections: Section[] = [
  {
    ...common,
    path: 'updates',
    isFor: (membership) => holding('posts.read')(membership) && !holding('posts.write')(membership),
    screens: [
      screen('Feed', '', () => import('./FeedScreen')),
      screen('Post', ':postId', () => import('./PostScreen')),
    ],
  },
  {
    ...common,
    path: 'posts',
    isFor: holding('posts.write'),
    screens: [
      screen('Posts', '', () => import('./staff/PostsScreen')),
      screen('NewPost', 'new', () => import('./staff/NewPostScreen')),
      screen('Post', ':postId', () => import('./staff/PostScreen')),
      screen('EditPost', ':postId/edit', () => import('./staff/EditPostScreen')),
    ],
  },
];
