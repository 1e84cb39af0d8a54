import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import { holding, screen, type ScreenEntry, type Section } from '../../core/sections';

declare module '../../core/navigation' {
  interface Screens {
    Picker: undefined;
    Join: { code?: string } | undefined;
    Buildings: undefined;
    Building: { buildingId: string };
    BuildingForm: { buildingId?: string } | undefined;
    Admins: undefined;
    Setup: undefined;
    Invites: undefined;
    MovedOut: undefined;
    Residents: { search?: string; unitId?: string } | undefined;
    Unit: { unitId: string };
  }
}

/** Screens outside any residence. */
export const portfolioScreens: ScreenEntry[] = [
  screen('Picker', 'choose', () => import('./PickerScreen')),
  screen('Join', 'join', () => import('./JoinScreen')),
  screen('Buildings', 'admin/buildings', () => import('./admin/BuildingsScreen')),
  screen('Admins', 'admin/admins', () => import('./admin/AdminsScreen')),
  screen('BuildingForm', 'admin/building-form', () => import('./admin/BuildingFormScreen')),
  screen('Building', 'admin/buildings/:buildingId', () => import('./admin/BuildingScreen')),
];

export const portfolioSections: Section[] = [
  {
    path: 'moved-out',
    label: 'home.title',
    icon: House,
    isFor: ({ status }) => status === 'former',
    screens: [screen('MovedOut', '', () => import('./MovedOutScreen'))],
  },
  {
    path: 'residents',
    label: 'portfolio.residents',
    icon: Users,
    isFor: holding('directory.read'),
    screens: [
      screen('Residents', '', () => import('./staff/ResidentsScreen')),
      screen('Setup', 'setup', () => import('./staff/SetupScreen')),
      screen('Invites', 'invites', () => import('./staff/InvitesScreen')),
      screen('Unit', ':unitId', () => import('./staff/UnitScreen')),
    ],
  },
];
