import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { Me } from '@resident/domain/features/accounts/contract';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import type { ScreenProps } from '../core/navigation';
import { useMe } from '../core/reads';
import { TapOpener } from '../features/notifications/TapOpener';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { t } from '../ui/translate';
import { useColors } from '../ui/theme';
import { allSections, screensOutsidePlaces } from './all-sections';
import { linkingFrom, prepareLinks } from './links';
import { PlaceNavigator } from './PlaceNavigator';
import { Redirect } from './Redirect';
import { Stack, stackOptions, stackScreens } from './stack';
import { startOf } from './start';
import { whenQuiet } from './when-quiet';

function StartScreen(): ReactNode {
  const me = useMe().data;
  const start = useMemo(() => me && startOf(me), [me]);
  return start && <Redirect {...start} />;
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

const rootStack = (
  <Stack.Navigator {...stackOptions}>
    <Stack.Screen name="Start" component={StartScreen} />
    <Stack.Screen name="Place" component={PlaceNavigator} />
    {stackScreens(screensOutsidePlaces)}
    <Stack.Screen name="NotFound" component={NotFoundScreen} />
  </Stack.Navigator>
);

export function RootNavigator({ me }: { me: Me }): ReactNode {
  const linking = useMemo(() => linkingFrom(startOf(me)), [me]);
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const [ready, setReady] = useState(false);
  useEffect(() => whenQuiet(prepareLinks), []);
  return (
    <NavigationContainer
      linking={linking}
      onReady={() => setReady(true)}
      theme={theme}
      documentTitle={{ formatter: (_, route) => pageTitle(route?.name) }}
    >
      {rootStack}
      {ready && <TapOpener />}
    </NavigationContainer>
  );
}
