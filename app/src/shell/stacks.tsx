import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, type ReactElement, type ReactNode, Suspense } from 'react';
import type { Routes } from '../core/navigation';
import { NewRequestScreen } from '../features/maintenance/NewRequestScreen';
import { RequestScreen } from '../features/maintenance/RequestScreen';
import { RequestsScreen } from '../features/maintenance/RequestsScreen';
import { Loading } from '../ui/Loading';

// Residents never load the staff screens.
const Queue = lazy(async () => ({
  default: (await import('../features/maintenance/staff/QueueScreen')).QueueScreen,
}));
const Residents = lazy(async () => ({
  default: (await import('../features/portfolio/staff/ResidentsScreen')).ResidentsScreen,
}));
const Unit = lazy(async () => ({
  default: (await import('../features/portfolio/staff/UnitScreen')).UnitScreen,
}));

export const Stack = createNativeStackNavigator<Routes>();

export const stackOptions = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactElement }): ReactElement => (
    <Suspense fallback={<Loading />}>{children}</Suspense>
  ),
};

const requestScreens = (
  <>
    <Stack.Screen name="Request" component={RequestScreen} />
    <Stack.Screen name="NewRequest" component={NewRequestScreen} />
  </>
);

export function RequestsStack(): ReactNode {
  return (
    <Stack.Navigator {...stackOptions}>
      <Stack.Screen name="Requests" component={RequestsScreen} />
      {requestScreens}
    </Stack.Navigator>
  );
}

export function QueueStack(): ReactNode {
  return (
    <Stack.Navigator {...stackOptions}>
      <Stack.Screen name="Queue" component={Queue} />
      {requestScreens}
    </Stack.Navigator>
  );
}

export function ResidentsStack(): ReactNode {
  return (
    <Stack.Navigator {...stackOptions}>
      <Stack.Screen name="Residents" component={Residents} />
      <Stack.Screen name="Unit" component={Unit} />
    </Stack.Navigator>
  );
}
