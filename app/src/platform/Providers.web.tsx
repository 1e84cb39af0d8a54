import type { ReactElement, ReactNode } from 'react';

/** A browser handles gestures and the keyboard itself. */
export function PlatformProviders({ children }: { children: ReactNode }): ReactElement {
  return <>{children}</>;
}
