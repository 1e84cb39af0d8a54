import { can, type Permission, standingOf } from '@resident/domain/core/roles';
import type { TextKey } from '@resident/domain/core/text';
import type { Membership } from '@resident/domain/features/accounts/contract';
import type { LucideIcon } from 'lucide-react-native';
import { type ComponentType, createElement } from 'react';
import { Loading } from '../ui/Loading';
import { deferred } from './deferred';
import type { Routes, ScreenProps } from './navigation';

export interface ScreenEntry {
  name: keyof Routes;
  /** Under its section's path. Parameters that it does not name go in the query. */
  path: string;
  component: ComponentType<object>;
  preload?: () => Promise<unknown>;
}

/** A tab on a phone or a line in the sidebar, with its own stack of screens. */
export interface Section {
  /** Its URL under `/m/{membershipId}/`. No two sections share one. */
  path: string;
  label: TextKey;
  icon: LucideIcon;
  isFor: (membership: Membership) => boolean;
  /** Reached only from other screens and links. */
  unlisted?: true;
  /** The first is where the section opens. */
  screens: [ScreenEntry, ...ScreenEntry[]];
  /** A hook for how many things in it wait for this person. */
  useCount?: () => number | undefined;
}

export function holding(permission: Permission): Section['isFor'] {
  return (membership) => can(standingOf(membership), permission);
}

/** A screen that is not part of the web app's first load. Its file exports it as `{name}Screen`. */
export function screen<Name extends keyof Routes>(
  name: Name,
  path: string,
  load: () => Promise<Record<`${Name}Screen`, ComponentType<ScreenProps<Name>>>>,
): ScreenEntry {
  const component = deferred(
    async () => (await load())[`${name}Screen` as const] as ComponentType,
    createElement(Loading),
  );
  return { name, path, component, preload: component.preload };
}
