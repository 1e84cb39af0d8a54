import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, Suspense } from 'react';
import type { Routes } from '../core/navigation';
import type { ScreenEntry } from '../core/sections';
import { Loading } from '../ui/Loading';

export const Stack = createNativeStackNavigator<Routes>();

export const stackOptions = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactElement }): ReactElement => (
    <Suspense fallback={<Loading />}>{children}</Suspense>
  ),
};

export function stackScreens(entries: ScreenEntry[]): ReactElement[] {
  return entries.map(({ name, component }) => <Stack.Screen key={name} name={name} component={component} />);
}
