import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Tabs = Record<
  | 'HomeTab'
  | 'UpdatesTab'
  | 'CommunityTab'
  | 'RequestsTab'
  | 'QueueTab'
  | 'LogTab'
  | 'ResidentsTab'
  | 'MoreTab',
  { screen: keyof Routes; params?: object; initial?: boolean } | undefined
>;

interface Screens {
  Start: undefined;
  Picker: undefined;
  Join: { code?: string } | undefined;
  Profile: undefined;
  NotFound: undefined;
  Buildings: undefined;
  Building: { buildingId: string };
  BuildingForm: { buildingId?: string } | undefined;
  /** Everything done as one membership. */
  Place: { membershipId: string } & Partial<NavigatorScreenParams<Tabs>>;
  Requests: undefined;
  Request: { requestId: string };
  NewRequest: { followsId?: string } | undefined;
  Queue: { status?: string; requestId?: string } | undefined;
  Residents: { search?: string; unitId?: string } | undefined;
  Unit: { unitId: string };
}

export type Routes = { [Name in keyof Screens]: Screens[Name] };
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    interface RootParamList extends Routes, Tabs {}
  }
}
