import { can, isStaff, type Standing } from '@resident/domain/core/roles';
import type { TextKey } from '@resident/domain/core/text';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ComponentType, ReactNode } from 'react';
import type { Tabs } from '../core/navigation';
import { HomeScreen } from '../features/home/HomeScreen';
import { NewRequestScreen } from '../features/maintenance/NewRequestScreen';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { t } from '../ui/translate';
import { MoreScreen } from './MoreScreen';
import { QueueStack, RequestsStack, ResidentsStack } from './stacks';

export interface Tab {
  name: keyof Tabs;
  label: TextKey;
  icon: LucideIcon;
  screen: ComponentType<never>;
}

function unavailable(name: keyof Tabs, label: TextKey, icon: LucideIcon): Tab {
  const UnavailableScreen = (): ReactNode => (
    <Screen title={t(label)}>
      <Notice icon={icon} title={t('navigation.unavailable')} hint={t('navigation.unavailableHint')} />
    </Screen>
  );
  return { name, label, icon, screen: UnavailableScreen };
}

const more: Tab = { name: 'MoreTab', label: 'navigation.more', icon: Ellipsis, screen: MoreScreen };
const queue: Tab = { name: 'QueueTab', label: 'maintenance.queue', icon: Wrench, screen: QueueStack };
const log: Tab = { name: 'LogTab', label: 'maintenance.logRepair', icon: Wrench, screen: NewRequestScreen };
const directory: Tab = {
  name: 'ResidentsTab',
  label: 'portfolio.residents',
  icon: Users,
  screen: ResidentsStack,
};
const residentTabs: Tab[] = [
  { name: 'HomeTab', label: 'home.title', icon: House, screen: HomeScreen },
  unavailable('UpdatesTab', 'navigation.updates', Megaphone),
  unavailable('CommunityTab', 'navigation.community', MessagesSquare),
  { name: 'RequestsTab', label: 'maintenance.requests', icon: Wrench, screen: RequestsStack },
  more,
];

export function tabsFor(standing: Standing): Tab[] {
  if (!isStaff(standing)) return residentTabs;
  return [
    can(standing, 'requests.work') ? queue : log,
    ...(can(standing, 'directory.read') ? [directory] : []),
    more,
  ];
}
