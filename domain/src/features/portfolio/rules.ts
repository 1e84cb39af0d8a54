import { DAY, HOUR, MINUTE } from '../../core/calendar';
import type { AttemptLimit } from '../../core/codes';
import { Refusal } from '../../core/refusal';

export const inviteCodeLength = 8;
export const inviteLifetime = 14 * DAY;
/** A second press of "Email everyone" within this time sends nothing twice. */
export const reminderGap = DAY;
export const mostUnitsAtOnce = 5000;

export const inviteLimits = {
  guessesPerPerson: { name: 'invite-guesses', most: 10, windowMs: HOUR },
  guessesPerAddress: { name: 'invite-guesses-address', most: 1000, windowMs: 10 * MINUTE },
} satisfies Record<string, AttemptLimit>;

export function inviteAdmits(invite: { email: string | null; expired: boolean }, email: string): boolean {
  return !invite.expired && (invite.email === null || invite.email === email);
}

export function inviteLink(publicUrl: string, inviteCode: string): string {
  return `${publicUrl}/join?code=${inviteCode}`;
}

export const tenancyPhases = ['current', 'upcoming', 'ended'] as const;
export type TenancyPhase = (typeof tenancyPhases)[number];

export interface Stay {
  startsOn: string;
  movedOutOn: string | null;
}

/** Only a move-out ends a tenancy, so the next one stays upcoming until the one before it has left. */
export function phaseOf(tenancy: Stay, sameUnit: readonly Stay[], today: string): TenancyPhase {
  if (tenancy.movedOutOn !== null) return 'ended';
  const waiting = sameUnit.some((other) => other.movedOutOn === null && other.startsOn < tenancy.startsOn);
  return waiting || tenancy.startsOn > today ? 'upcoming' : 'current';
}

/** A unit holds one household and at most one more that is waiting to move in. */
export function hasRoomForTenancy(sameUnit: readonly Stay[]): boolean {
  return sameUnit.filter((stay) => stay.movedOutOn === null).length < 2;
}

interface Dates {
  startsOn: string;
  leaseEndsOn: string | null;
}

function checkLease({ startsOn, leaseEndsOn }: Dates): void {
  if (leaseEndsOn !== null && leaseEndsOn < startsOn) {
    throw new Refusal(400, 'portfolio.errors.lease_ends_early', { field: 'leaseEndsOn' });
  }
}

/** New dates never change which of a unit's two households comes first. */
export function checkChangedTenancy(before: Stay, dates: Dates, others: readonly Stay[]): void {
  checkLease(dates);
  const overtakes = ({ startsOn, movedOutOn }: Stay): boolean =>
    movedOutOn === null &&
    (startsOn < before.startsOn ? startsOn >= dates.startsOn : startsOn <= dates.startsOn);
  if (others.some(overtakes))
    throw new Refusal(409, 'portfolio.errors.starts_too_early', { field: 'startsOn' });
}

export function checkNewTenancy({ startsOn, leaseEndsOn }: Dates, sameUnit: readonly Stay[]): void {
  checkLease({ startsOn, leaseEndsOn });
  if (!hasRoomForTenancy(sameUnit))
    throw new Refusal(409, 'portfolio.errors.unit_taken', { field: 'unitId' });
  if (sameUnit.some((stay) => stay.movedOutOn === null && stay.startsOn >= startsOn)) {
    throw new Refusal(409, 'portfolio.errors.starts_too_early', { field: 'startsOn' });
  }
}

function expandDoors(part: string): string[] {
  const [, from = '', to = ''] = /^(\w+)-(\w+)$/.exec(part) ?? [];
  const range = (first: number, last: number): number[] =>
    Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);
  if (/^[A-Z]$/.test(from) && /^[A-Z]$/.test(to)) {
    return range(from.charCodeAt(0), to.charCodeAt(0)).map((code) => String.fromCharCode(code));
  }
  if (/^\d{1,3}$/.test(from) && /^\d{1,3}$/.test(to)) {
    return range(Number(from), Number(to)).map(String);
  }
  return /^[A-Z\d]{1,8}$/.test(part) ? [part] : [];
}

/** Numbered doors get one width, or door 101 on floor 1 and door 1 on floor 11 would both be 1101. */
function padDoors(doors: string[]): string[] {
  const numbered = /^\d+$/;
  const width = doors.reduce((most, door) => (numbered.test(door) ? Math.max(most, door.length) : most), 2);
  return doors.map((door) => (numbered.test(door) ? door.padStart(width, '0') : door));
}

/** Floors 1 to 2 with doors "A-C" give 1A…2C; with "1-3", 101…203. Lists such as "A, B, D-F" work too. */
export function unitsOfPlan(plan: {
  firstFloor: number;
  lastFloor: number;
  doors: string;
}): { label: string; floor: number }[] {
  const parts = plan.doors
    .toUpperCase()
    .replace(/\s*[-–—]\s*|\s+TO\s+/g, '-')
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map(expandDoors);
  if (parts.length === 0 || parts.some((doors) => doors.length === 0)) {
    throw new Refusal(400, 'portfolio.errors.doors_unclear', { field: 'doors' });
  }
  const doors = [...new Set(padDoors(parts.flat()))];
  const floors = Array.from(
    { length: plan.lastFloor - plan.firstFloor + 1 },
    (_, index) => plan.firstFloor + index,
  );
  if (doors.length * floors.length > mostUnitsAtOnce) {
    throw new Refusal(400, 'portfolio.errors.too_many_units', {
      field: 'doors',
      values: { limit: mostUnitsAtOnce },
    });
  }
  return floors.flatMap((floor) => doors.map((door) => ({ label: `${floor}${door}`, floor })));
}

/**
 * The IANA name of a zone typed in any letter case, or null. Fixed offsets would ignore clock changes.
 * A renamed zone may come back under its older name (Asia/Calcutta for Asia/Kolkata). That one is kept,
 * because Hermes on iOS is reported to refuse the newer.
 */
export function canonicalTimezone(typed: string): string | null {
  const namesPlace = typed.includes('/') && !/^etc\/gmt[+-]/i.test(typed);
  if (!namesPlace && typed.toUpperCase() !== 'UTC') return null;
  try {
    return new Intl.DateTimeFormat('en', { timeZone: typed.replaceAll(' ', '_') }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

export function canonicalLocale(typed: string): string | null {
  try {
    return Intl.DateTimeFormat.supportedLocalesOf(typed.replace('_', '-'))[0] ?? null;
  } catch {
    return null;
  }
}

export function isCurrency(code: string): boolean {
  // Hermes has no list of currencies; the server, which does, has the last word.
  return 'supportedValuesOf' in Intl
    ? Intl.supportedValuesOf('currency').includes(code)
    : /^[A-Z]{3}$/.test(code);
}
