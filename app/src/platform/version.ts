import { Platform } from 'react-native';
import settings from '../../app.json';

/** Which build this is, and from whose store. A browser has none. */
export const installed = { build: settings.build, platform: Platform.OS } as
  { build: number; platform: 'ios' | 'android' } | undefined;

/** The way to switch to a version that has been fetched. A phone gets its own from the store. */
export const useNewVersion: () => (() => void) | undefined = () => undefined;
