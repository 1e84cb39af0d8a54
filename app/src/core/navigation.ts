import { useLinkTo } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMembership } from './membership';

/** Every screen's parameters. Each feature's `sections.ts` adds its own. */
export interface Screens {
  Start: undefined;
  NotFound: undefined;
  More: undefined;
  /** Everything done as one membership. */
  Place: { membershipId: string };
}

export type Routes = { [Name in keyof Screens]: Screens[Name] };
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the same
    interface RootParamList extends Routes {}
  }
}

/** Opens a screen of any section by its URL under the current membership, such as `requests/new`. */
export function useOpenPath(): (path: string) => void {
  const linkTo = useLinkTo();
  const { id } = useMembership();
  return (path) => linkTo(`/m/${id}/${path}`);
}
