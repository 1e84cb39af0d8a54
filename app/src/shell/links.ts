import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../core/navigation';
import { serverUrl } from '../platform/server';

/** Every screen's URL. A stack's first screen stays beneath a deep link, so that Back has somewhere to go. */
const config = {
  initialRouteName: 'Start',
  screens: {
    Start: '',
    Picker: 'choose',
    Join: 'join',
    Profile: 'profile',
    Buildings: 'admin/buildings',
    BuildingForm: 'admin/building-form',
    Building: 'admin/buildings/:buildingId',
    Place: {
      path: 'm/:membershipId',
      screens: {
        HomeTab: 'home',
        UpdatesTab: 'updates',
        CommunityTab: 'community',
        RequestsTab: {
          path: 'requests',
          initialRouteName: 'Requests',
          screens: { Requests: '', NewRequest: 'new', Request: ':requestId' },
        },
        QueueTab: {
          path: 'maintenance',
          initialRouteName: 'Queue',
          screens: { Queue: '', NewRequest: 'new', Request: ':requestId' },
        },
        LogTab: 'log-repair',
        ResidentsTab: {
          path: 'residents',
          initialRouteName: 'Residents',
          screens: { Residents: '', Unit: ':unitId' },
        },
        MoreTab: 'more',
      },
    },
    NotFound: '*',
  },
};

export const linking = { prefixes: [serverUrl], config } as LinkingOptions<Routes>;
