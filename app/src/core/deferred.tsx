import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

export type Deferred<Props> = ComponentType<Props> & { preload: () => Promise<unknown> };

/**
 * A component whose code is fetched when it is first needed, or ahead of that by `preload`. React's own
 * `lazy` holds its fallback on screen for 300 ms, even when the code has arrived.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  fallback: ReactNode = null,
): Deferred<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> => (loaded ??= await load());

  function Waiting(props: Props): ReactNode {
    const [{ Loaded, error }, settle] = useState<{ Loaded?: ComponentType<Props>; error?: Error }>({
      Loaded: loaded,
    });
    useEffect(() => {
      if (Loaded) return;
      preload().then(
        (component) => settle({ Loaded: component }),
        (cause: unknown) => settle({ error: new Error('A screen could not be loaded', { cause }) }),
      );
    }, [Loaded]);

    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : fallback;
  }
  return Object.assign(Waiting, { preload });
}
