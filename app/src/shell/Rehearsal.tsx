import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Rehearsing } from '../core/reads';
import type { ScreenEntry } from '../core/sections';
import { Offstage } from '../platform/Offstage';
import { whenQuiet } from './when-quiet';

// The first drawing asks for the data, and the second has it.
const drawingsEach = 2;

/**
 * Draws each screen out of sight and drops it, so that its first opening finds its data saved and its code
 * warm. No effects run, so nothing is marked read, focused or kept live.
 */
export function Rehearsal({ screens }: { screens: ScreenEntry[] }): ReactNode {
  const navigation = useNavigation();
  const [begun, setBegun] = useState(0);
  const finished = begun >= screens.length + drawingsEach;
  const preloadNext = screens[begun]?.preload;

  useEffect(() => {
    if (finished) return;
    const next = (): void => setBegun(begun + 1);
    return whenQuiet(() => void Promise.resolve(preloadNext?.()).then(next, next));
  }, [begun, finished, preloadNext]);

  return (
    <Offstage>
      <Rehearsing value>
        {screens.slice(Math.max(0, begun - drawingsEach), begun).map(({ name, component: Screen }) => (
          <Screen key={name} {...{ navigation, route: { key: name, name } }} />
        ))}
      </Rehearsing>
    </Offstage>
  );
}
