import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { standingOf } from '@resident/domain/core/roles';
import type { ComponentType, ReactNode } from 'react';
import { useLiveMembership } from '../core/live';
import { MembershipContext } from '../core/membership';
import type { ScreenProps, Tabs } from '../core/navigation';
import { useMe } from '../core/reads';
import { MovedOutScreen } from '../features/portfolio/MovedOutScreen';
import { useLayout } from '../ui/useLayout';
import { Redirect } from './Redirect';
import { TabBar } from './TabBar';
import { tabsFor } from './tabs';

const Tab = createBottomTabNavigator<Tabs>();

export function PlaceNavigator({ route }: ScreenProps<'Place'>): ReactNode {
  const me = useMe();
  const membership = me.data?.memberships.find(({ id }) => id === route.params.membershipId);
  const { wide } = useLayout();
  useLiveMembership(membership?.id);

  if (!membership) return me.isFetching ? null : <Redirect name="Start" />;
  if (membership.status === 'former') return <MovedOutScreen membership={membership} />;
  const tabs = tabsFor(standingOf(membership));
  return (
    <MembershipContext key={membership.id} value={membership}>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}
      >
        {tabs.map(({ name, screen }) => (
          <Tab.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Tab.Navigator>
    </MembershipContext>
  );
}
