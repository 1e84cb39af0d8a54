import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { lazy, type ReactNode } from 'react';
import type { ScreenProps } from '../core/navigation';
import { useMe } from '../core/reads';
import { ProfileScreen } from '../features/accounts/ProfileScreen';
import { JoinScreen } from '../features/portfolio/JoinScreen';
import { PickerScreen } from '../features/portfolio/PickerScreen';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { t } from '../ui/translate';
import { useColors } from '../ui/theme';
import { linking } from './links';
import { PlaceNavigator } from './PlaceNavigator';
import { Redirect } from './Redirect';
import { Stack, stackOptions } from './stacks';

const Buildings = lazy(async () => ({
  default: (await import('../features/portfolio/admin/BuildingsScreen')).BuildingsScreen,
}));
const Building = lazy(async () => ({
  default: (await import('../features/portfolio/admin/BuildingScreen')).BuildingScreen,
}));
const BuildingForm = lazy(async () => ({
  default: (await import('../features/portfolio/admin/BuildingFormScreen')).BuildingFormScreen,
}));

/** Nobody is asked to choose among one. */
function StartScreen(): ReactNode {
  const { memberships = [], isAdmin } = useMe().data ?? {};
  const active = memberships.filter(({ status }) => status === 'active');
  const [only, another] = active.length > 0 ? active : memberships;
  if (isAdmin || another) return <Redirect name="Picker" />;
  return only ? <Redirect name="Place" membershipId={only.id} /> : <Redirect name="Join" />;
}

function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): ReactNode {
  const action = { label: t('navigation.goHome'), onPress: () => navigation.navigate('Start') };
  return (
    <Screen title={t('appName')} width="narrow">
      <Notice title={t('navigation.notFound')} hint={t('navigation.notFoundHint')} action={action} />
    </Screen>
  );
}

export function RootNavigator(): ReactNode {
  const { background } = useColors();
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator {...stackOptions}>
        <Stack.Screen name="Start" component={StartScreen} />
        <Stack.Screen name="Place" component={PlaceNavigator} />
        <Stack.Screen name="Picker" component={PickerScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Buildings" component={Buildings} />
        <Stack.Screen name="Building" component={Building} />
        <Stack.Screen name="BuildingForm" component={BuildingForm} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
