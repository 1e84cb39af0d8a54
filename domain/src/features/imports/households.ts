import { addDays } from '../../core/calendar';
import { formatsFor } from '../../core/format';
import { fold } from './sheet';
import type { Reading } from './table';
import type { Household } from './units';

const turnoverDays = 60;

/** "Chen, Maya" and "Chen" are both Maya Chen, and so is part of "Maya Chen & Jordan Ellis". */
function mentions(written: string, name: string | null): boolean {
  const [ours, theirs] = [fold(name ?? '').split(' '), fold(written).split(' ')];
  const within = (part: string[], whole: string[]): boolean =>
    part.every((word) => word && whole.includes(word));
  return within(ours, theirs) || within(theirs, ours);
}

/**
 * Whose a charge is. Near a turnover the unit alone does not say, so the name must: without one that fits
 * a single household, there is no `payer` and a person chooses among the `candidates`.
 */
export function payerOf(
  households: Household[],
  dueDate: string,
  name: string,
): { payer: Household | undefined; candidates: Household[]; turnover: boolean } {
  const [from, to] = [addDays(dueDate, -turnoverDays), addDays(dueDate, turnoverDays)];
  const candidates = households.filter(
    ({ startsOn, movedOutOn }) =>
      startsOn <= to && (movedOutOn === null || (movedOutOn >= from && movedOutOn >= startsOn)),
  );
  const [only] = candidates;
  if (
    only &&
    candidates.length === 1 &&
    only.startsOn <= dueDate &&
    dueDate <= (only.movedOutOn ?? dueDate)
  ) {
    return { payer: only, candidates, turnover: false };
  }
  const named = candidates.filter(({ people }) =>
    people.some((person) => mentions(name, person.name) || mentions(name, person.listedAs ?? null)),
  );
  return { payer: named.length === 1 ? named[0] : undefined, candidates, turnover: true };
}

export function describeHousehold(
  { people, startsOn, movedOutOn }: Household,
  { building, t }: Reading,
): string {
  const present = people.filter(({ left }) => !left || movedOutOn !== null);
  const names = present.map(({ name, email }) => name ?? email).filter(Boolean);
  return t(movedOutOn === null ? 'imports.choice.livesFrom' : 'imports.choice.movedOut', {
    names: names.join(', ') || t('imports.choice.nobodyNamed'),
    date: formatsFor(building, t).date(movedOutOn ?? startsOn),
  });
}
