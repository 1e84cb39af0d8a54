import { Activity, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

// Outside the page, so that it never holds a label or an id twice.
const nowhere = document.createDocumentFragment();

export function Offstage({ children }: { children: ReactNode }): ReactNode {
  return createPortal(<Activity mode="hidden">{children}</Activity>, nowhere);
}
