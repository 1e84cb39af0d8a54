import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../core/navigation';
import { useMe } from '../core/reads';
import { TapOpener } from '../features/notifications/TapOpener';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { t } from '../ui/translate';
import { useColors } from '../ui/theme';
import { allSections, screensOutsidePlaces } from './all-sections';
import { linking } from './links';
import { PlaceNavigator } from './PlaceNavigator';
import { Redirect } from './Redirect';
import { Stack, stackOptions, stackScreens } from './stack';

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

/** It names the section and no more, since a browser's history outlasts a sign-in. */
function pageTitle(screenName: string | undefined): string {
  const section = allSections.find(({ screens }) => screens.some(({ name }) => name === screenName));
  return section ? `${t(section.label)} · ${t('appName')}` : t('appName');
}

export function RootNavigator(): ReactNode {
  const { background } = useColors();
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      linking={linking}
      onReady={() => setReady(true)}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ formatter: (_, route) => pageTitle(route?.name) }}
    >
      <Stack.Navigator {...stackOptions}>
        <Stack.Screen name="Start" component={StartScreen} />
        <Stack.Screen name="Place" component={PlaceNavigator} />
        {stackScreens(screensOutsidePlaces)}
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
      {ready && <TapOpener />}
    </NavigationContainer>
  );
}
