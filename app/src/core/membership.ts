import { MINUTE } from '@resident/domain/core/calendar';
import { type Formats, formatsFor, localeFor } from '@resident/domain/core/format';
import { can, type Permission, type Standing, standingOf } from '@resident/domain/core/roles';
import type { Membership } from '@resident/domain/features/accounts/contract';
import { createContext, use, useEffect, useState } from 'react';
import { t } from '../ui/translate';

export const MembershipContext = createContext<Membership | null>(null);

export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('This screen needs a membership');
  return membership;
}

export function useStanding(): Standing {
  return standingOf(useMembership());
}

export function useCan(permission: Permission): boolean {
  return can(useStanding(), permission);
}

export function useFormats(): Formats {
  return formatsFor(useMembership().building, t);
}

/** For dates that `Formats` has no form for. */
export function useLocale(): string {
  return localeFor(useMembership().building, t);
}

/** The time, renewed each minute so that "5 min ago" stays true. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}

/** "Alder House · 4B", or the role for staff. */
export function placeName({ building, unit, role }: Membership): string {
  return `${building.name} · ${unit?.label ?? t(`roles.${role}`)}`;
}
