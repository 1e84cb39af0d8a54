import { addDays } from '../../core/calendar';
import { Refusal } from '../../core/refusal';
import { hasRoomForTenancy, type Stay } from './rules';

export function hasBegun({ startsOn }: Pick<Stay, 'startsOn'>, today: string): boolean {
  return startsOn <= today;
}

/** A household keeps its access for the whole of its last day. */
export function hasLeft(lastDay: string, today: string): boolean {
  return lastDay < today;
}

export function checkLastDay(lastDay: string, { startsOn }: Pick<Stay, 'startsOn'>): void {
  if (lastDay < startsOn) throw new Refusal(400, 'portfolio.errors.leaves_early', { field: 'lastDay' });
}

export function checkStart(startsOn: string, lastDay: string | null): void {
  if (lastDay !== null && lastDay < startsOn)
    throw new Refusal(400, 'portfolio.errors.leaves_early', { field: 'startsOn' });
}

/** A move-out can be taken back until another household has moved in. */
export function canMoveBackIn(tenancy: Stay, others: readonly Stay[], today: string): boolean {
  const isInTheWay = ({ startsOn, movedOutOn }: Stay): boolean =>
    movedOutOn === null
      ? startsOn === tenancy.startsOn || (startsOn > tenancy.startsOn && startsOn <= today)
      : startsOn > tenancy.startsOn && startsOn <= movedOutOn;
  return hasRoomForTenancy(others) && !others.some(isInTheWay);
}

/** The day after the present household's last, once that is known. */
export function suggestedStart(
  sameUnit: readonly (Stay & { lastDay: string | null })[],
  today: string,
): string {
  const lastDay = sameUnit.find(({ movedOutOn }) => movedOutOn === null)?.lastDay;
  return lastDay ? addDays(lastDay, 1) : today;
}
