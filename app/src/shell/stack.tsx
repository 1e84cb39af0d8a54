import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { Routes } from '../core/navigation';
import type { ScreenEntry } from '../core/sections';

export const Stack = createNativeStackNavigator<Routes>();

export const stackOptions = { screenOptions: { headerShown: false } };

export function stackScreens(entries: ScreenEntry[]): ReactElement[] {
  return entries.map(({ name, component }) => <Stack.Screen key={name} name={name} component={component} />);
}
