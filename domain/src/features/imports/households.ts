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

export function householdsNamed(households: Household[], name: string): Household[] {
  if (name === '') return [];
  return households.filter(({ people }) =>
    people.some((person) => mentions(name, person.name) || mentions(name, person.listedAs ?? null)),
  );
}

/**
 * Whose a charge is. Near a turnover the unit alone does not say, so the name must: without one that fits
 * a single household, there is no `payer` and a person chooses among the `candidates`. They also choose when
 * the name is that of a household which is long gone or far off.
 */
export function payerOf(
  households: Household[],
  dueDate: string,
  name: string,
): { payer: Household | undefined; candidates: Household[]; turnover: boolean } {
  const holds = ({ startsOn, lastDay, movedOutOn }: Household): boolean =>
    startsOn <= dueDate && dueDate <= (lastDay ?? movedOutOn ?? dueDate);
  if (households.length === 1 && households.every(holds))
    return { payer: households[0], candidates: households, turnover: false };

  const [from, to] = [addDays(dueDate, -turnoverDays), addDays(dueDate, turnoverDays)];
  const near = households.filter(
    ({ startsOn, movedOutOn }) =>
      startsOn <= to && (movedOutOn === null || (movedOutOn >= from && movedOutOn >= startsOn)),
  );
  const named = householdsNamed(households, name);
  const namedNear = named.filter((each) => near.includes(each));
  if (named.length > 0 && namedNear.length === 0)
    return { payer: undefined, candidates: [...named, ...near], turnover: true };
  if (near.length === 1 && near.every(holds)) return { payer: near[0], candidates: near, turnover: false };
  return { payer: namedNear.length === 1 ? namedNear[0] : undefined, candidates: near, turnover: true };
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
