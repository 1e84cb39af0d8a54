import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo } from 'react';
import type { Membership } from '@resident/domain/features/accounts/contract';
import { useLiveMembership } from '../core/live';
import { MembershipContext } from '../core/membership';
import type { ScreenProps } from '../core/navigation';
import { useMe } from '../core/reads';
import type { ScreenEntry } from '../core/sections';
import { ReadMarker } from '../features/notifications/ReadMarker';
import { createTabs } from '../platform/navigators';
import { WithinTabs } from '../ui/Screen';
import { LeaveSection } from '../ui/ScreenHeader';
import { useLayout } from '../ui/useLayout';
import { menuFor, sectionsFor } from './all-sections';
import { moreSection } from './MoreScreen';
import { Redirect } from './Redirect';
import { Rehearsal } from './Rehearsal';
import { Stack, stackOptions, stackScreens } from './stack';
import { TabBar } from './TabBar';
import { usePreload } from './usePreload';

const Tab = createTabs();

function SectionStack({ screens, underMore }: { screens: ScreenEntry[]; underMore: boolean }): ReactNode {
  usePreload(screens);
  const tabs = useNavigation<NavigationProp<ParamListBase>>();
  const leave = useCallback(() => {
    const { history = [] } = tabs.getState();
    // A link opens a section with nothing behind it.
    if (history.length > 1) tabs.goBack();
    else tabs.navigate(moreSection.path);
  }, [tabs]);
  return (
    <LeaveSection value={underMore ? leave : undefined}>
      <Stack.Navigator {...stackOptions}>{stackScreens(screens)}</Stack.Navigator>
    </LeaveSection>
  );
}

function Sections({ membership }: { membership: Membership }): ReactNode {
  const layout = useLayout();
  const { wide } = layout;
  const { bar, more } = menuFor(membership, layout);
  const underMore = more.map(({ path }) => path);
  const sections = useMemo(() => [...sectionsFor(membership), moreSection], [membership]);
  usePreload(useMemo(() => sections.map(({ screens }) => screens[0]), [sections]));

  return (
    <>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        tabBar={(bar) => <TabBar {...bar} />}
      >
        {sections.map(({ path, screens }) => (
          <Tab.Screen key={path} name={path}>
            {() => <SectionStack screens={screens} underMore={underMore.includes(path)} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
      <Rehearsal screens={[...bar.slice(1), moreSection, ...more].map(({ screens }) => screens[0])} />
    </>
  );
}

export function PlaceNavigator({ route }: ScreenProps<'Place'>): ReactNode {
  const me = useMe();
  const membership = me.data?.memberships.find(({ id }) => id === route.params.membershipId);
  useLiveMembership(membership?.id);

  if (!membership) return me.isFetching ? null : <Redirect name="Start" />;
  return (
    <MembershipContext key={`${membership.id} ${membership.status}`} value={membership}>
      <WithinTabs value>
        <Sections membership={membership} />
      </WithinTabs>
      <ReadMarker />
    </MembershipContext>
  );
}
