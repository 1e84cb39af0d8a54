import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useLiveMembership } from '../core/live';
import { MembershipContext } from '../core/membership';
import type { ScreenProps } from '../core/navigation';
import { useMe } from '../core/reads';
import { useLayout } from '../ui/useLayout';
import { sectionsFor } from './all-sections';
import { moreSection } from './MoreScreen';
import { Redirect } from './Redirect';
import { Stack, stackOptions, stackScreens } from './stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function PlaceNavigator({ route }: ScreenProps<'Place'>): ReactNode {
  const me = useMe();
  const membership = me.data?.memberships.find(({ id }) => id === route.params.membershipId);
  const { wide } = useLayout();
  useLiveMembership(membership?.id);

  if (!membership) return me.isFetching ? null : <Redirect name="Start" />;
  return (
    <MembershipContext key={`${membership.id} ${membership.status}`} value={membership}>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        tabBar={(bar) => <TabBar {...bar} />}
      >
        {[...sectionsFor(membership), moreSection].map(({ path, screens }) => (
          <Tab.Screen key={path} name={path}>
            {() => <Stack.Navigator {...stackOptions}>{stackScreens(screens)}</Stack.Navigator>}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </MembershipContext>
  );
}
