import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { Routes } from '../core/navigation';
import type { ScreenEntry } from '../core/sections';
import { createStack } from '../platform/navigators';
import { useLanguage } from '../ui/translate';
import { LeaveGuard } from './LeaveGuard';

export const Stack = createStack<Routes>();

export const stackOptions = { screenOptions: { headerShown: false } };

const followers = new WeakMap<ComponentType<object>, ComponentType<object>>();

/** A navigator draws a screen again only when its route changes. Mounting it afresh would lose its draft. */
function followingLanguage(Screen: ComponentType<object>): ComponentType<object> {
  const follower =
    followers.get(Screen) ??
    function Follower(props: object): ReactNode {
      useLanguage();
      return (
        <LeaveGuard>
          <Screen {...props} />
        </LeaveGuard>
      );
    };
  followers.set(Screen, follower);
  return follower;
}

export function stackScreens(entries: ScreenEntry[]): ReactElement[] {
  return entries.map(({ name, component }) => (
    <Stack.Screen key={name} name={name} component={followingLanguage(component)} />
  ));
}
