import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Sun from 'lucide-react-native/icons/sun';
import { holding, screen, type Section } from '../../core/sections';

declare module '../../core/navigation' {
  interface Screens {
    Today: { by?: string } | undefined;
    Compare: undefined;
    Search: { search?: string } | undefined;
    Audit: undefined;
  }
}

export const todaySection: Section = {
  path: 'today',
  label: 'console.today',
  icon: Sun,
  isFor: holding('console.use'),
  screens: [
    screen('Today', '', () => import('./TodayScreen')),
    screen('Compare', 'buildings', () => import('./CompareScreen')),
  ],
};

export const consoleSections: Section[] = [
  todaySection,
  {
    path: 'search',
    label: 'console.search.title',
    icon: Search,
    isFor: holding('console.use'),
    unlisted: true,
    screens: [screen('Search', '', () => import('./SearchScreen'))],
  },
  {
    path: 'audit',
    label: 'console.audit.title',
    icon: ScrollText,
    isFor: holding('audit.read'),
    screens: [screen('Audit', '', () => import('./AuditScreen'))],
  },
];
