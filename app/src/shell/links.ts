import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../core/navigation';
import type { ScreenEntry } from '../core/sections';
import { serverUrl } from '../platform/server';
import { allSections, screensOutsidePlaces } from './all-sections';
import { moreSection } from './MoreScreen';
import { openedLinks } from './opened-links';
import type { Destination } from './start';

function pathsOf(entries: ScreenEntry[]): Record<string, string> {
  return Object.fromEntries(entries.map(({ name, path }) => [name, path]));
}

/** Every screen's URL. A stack's first screen stays beneath a deep link, so that Back has somewhere to go. */
const config = {
  initialRouteName: 'Start',
  screens: {
    Start: '',
    ...pathsOf(screensOutsidePlaces),
    Place: {
      path: 'm/:membershipId',
      screens: Object.fromEntries(
        [...allSections, moreSection].map(({ path, screens }) => [
          path,
          { path, initialRouteName: screens[0].name, screens: pathsOf(screens) },
        ]),
      ),
    },
    NotFound: '*',
  },
} as LinkingOptions<Routes>['config'];

/** The first link to be read builds a pattern for every URL, which is better done before anyone waits. */
export function prepareLinks(): void {
  getStateFromPath('/', config);
}

/** The bare address leads straight to `start`, with no screen drawn on the way. */
export function linkingFrom(start: Destination): LinkingOptions<Routes> {
  return {
    ...openedLinks,
    prefixes: [serverUrl],
    config,
    getStateFromPath: (path, options) =>
      /^\/?$/.test(path) ? { routes: [start] } : getStateFromPath(path, options),
  };
}
