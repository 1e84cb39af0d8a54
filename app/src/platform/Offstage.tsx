import { Activity, type ReactNode } from 'react';

/** Draws its children where nobody sees them, and runs none of their effects. */
export function Offstage({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode="hidden">{children}</Activity>;
}
