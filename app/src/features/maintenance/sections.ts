import Wrench from 'lucide-react-native/icons/wrench';
import { holding, screen, type Section } from '../../core/sections';
import { useRequestCounts } from './queries';

declare module '../../core/navigation' {
  interface Screens {
    Requests: undefined;
    Request: { requestId: string };
    NewRequest: { followsId?: string } | undefined;
    Queue: { status?: string; requestId?: string } | undefined;
  }
}

const newRequest = screen('NewRequest', 'new', () => import('./NewRequestScreen'));
const request = screen('Request', ':requestId', () => import('./RequestScreen'));

export const maintenanceSections: Section[] = [
  {
    path: 'requests',
    label: 'maintenance.requests',
    icon: Wrench,
    isFor: holding('requests.own'),
    screens: [screen('Requests', '', () => import('./RequestsScreen')), newRequest, request],
  },
  {
    path: 'maintenance',
    label: 'maintenance.queue',
    icon: Wrench,
    isFor: holding('requests.work'),
    screens: [screen('Queue', '', () => import('./staff/QueueScreen')), newRequest, request],
    useCount: () => useRequestCounts().open,
  },
  {
    path: 'log-repair',
    label: 'maintenance.logRepair',
    icon: Wrench,
    isFor: (membership) => holding('requests.create')(membership) && !holding('requests.read')(membership),
    screens: [{ ...newRequest, path: '' }],
  },
];
