import { translator } from '../../core/text';
import { hasRoomForTenancy } from '../portfolio/rules';
import { dueDateAfter, periodOf } from '../rent/schedule-rules';
import type { RosterRow } from './contract';
import { awaitingAnswer, Unreadable } from './findings';
import { describeHousehold } from './households';
import type { Entry } from './roster-rows';
import { fold } from './sheet';
import type { Reading } from './table';
import { type Household, looseLabel, type Person } from './units';

export interface RosterPlan {
  rows: RosterRow[];
  units: { id: string; label: string; floor: number }[];
  tenancies: { id: string; unitId: string; startsOn: string; leaseEndsOn: string | null }[];
  invites: { tenancyId: string; name: string | null; email: string | null }[];
  schedules: { tenancyId: string; description: string; amountCents: number; firstDueDate: string }[];
}

interface Planning extends Reading {
  plan: RosterPlan;
  rentName: string;
  /** Whether any row gives a rent to be scheduled. */
  hasRents: boolean;
  newId: () => string;
  /** The tenancies whose rent is charged or scheduled already. */
  paying: Set<string>;
}

type Terms = Pick<Entry, 'startsOn' | 'leaseEndsOn' | 'rentCents'>;
const mostInHousehold = 50;

/** An address settles it. Without one on both sides, the name does, in either order. */
function isSame(one: Omit<Person, 'left'>, other: Pick<Person, 'name' | 'email'>): boolean {
  if (one.email !== null && other.email !== null) return one.email === other.email;
  const words = (name: string): string => fold(name).split(' ').sort().join(' ');
  return [one.name, one.listedAs].some((name) => name && other.name && words(name) === words(other.name));
}

/** Roommates may each repeat the household's dates and rent, but must agree on them. One may have joined the lease later. */
function termsOf(people: Entry[], unit: string): Terms | Unreadable {
  if (new Set(people.map(({ isFuture }) => isFuture)).size > 1)
    return new Unreadable('datesDiffer', { unit });
  const terms: Terms = { startsOn: null, leaseEndsOn: null, rentCents: null };
  const shareLease = people.every(({ leaseEndsOn }) => leaseEndsOn !== null);
  for (const term of ['startsOn', 'leaseEndsOn', 'rentCents'] as const) {
    const [value = null, other] = new Set(
      people
        .map((person) => person[term])
        .filter(Boolean)
        .sort(),
    );
    if (other && !(term === 'startsOn' && shareLease))
      return new Unreadable(term === 'rentCents' ? 'rentsDiffer' : 'datesDiffer', { unit });
    Object.assign(terms, { [term]: value });
  }
  return terms;
}

/** The household that these people join, or null for a new one. Strangers never join one unasked. */
function householdFor(
  first: Entry,
  people: Entry[],
  terms: Terms,
  reading: Reading,
): Household | null | Unreadable {
  const all = first.known?.households ?? [];
  const open = all.filter(({ movedOutOn }) => movedOutOn === null);
  const theirs = open.filter((each) =>
    each.people.some((one) => people.some((person) => isSame(one, person))),
  );
  if (open.length === 0) return null;
  if (theirs.length > 1) return new Unreadable('datesDiffer', { unit: first.label });
  if (theirs[0]) return theirs[0];
  if (open.length === 1 && open[0]?.people.length === 0) return open[0];

  const canFollow =
    hasRoomForTenancy(all) && open.every(({ startsOn }) => startsOn < (terms.startsOn ?? reading.today));
  const answer = reading.findings.ask(
    `line:${first.line}`,
    first.line,
    'household',
    { unit: first.label },
    () => [
      ...open.map((each) => ({
        value: each.id,
        label: reading.t('imports.choice.join', { household: describeHousehold(each, reading) }),
      })),
      ...(canFollow ? [{ value: 'next', label: reading.t('imports.choice.next') }] : []),
    ],
  );
  return answer === null ? awaitingAnswer : (open.find(({ id }) => id === answer) ?? null);
}

/** Leaves out those listed twice, and those who have left, whom an old roster must not let back in. */
function newcomers(entries: Entry[], { findings }: Reading): Entry[] {
  const people: Entry[] = [];
  for (const entry of entries) {
    const { line, label: unit, name, email } = entry;
    const records = (entry.known?.households ?? []).flatMap((each) =>
      each.people.filter((one) => isSame(one, entry)),
    );
    const twin = people.find((person) => isSame(person, entry));
    if (name === null && email === null) findings.skip(line, 'vacant', { unit });
    else if (records.length > 0 && records.every(({ left }) => left)) findings.skip(line, 'left', { unit });
    else if (!twin) people.push(entry);
    else if (name === null || isSame({ name, email: null }, twin))
      findings.skip(line, 'twice', { other: twin.line });
    else findings.report(line, new Unreadable('sharedEmail', { cell: email ?? '', other: twin.line }));
  }
  return people;
}

/** Door A of two floors, or flat 1 of two blocks, is two homes, whose people must not become one household. */
function isOnePlace(entries: [Entry, ...Entry[]]): boolean {
  return entries[0].place.every(
    (_, index) => new Set(entries.map(({ place }) => place[index]).filter(Boolean)).size <= 1,
  );
}

function planHome(entries: [Entry, ...Entry[]], planning: Planning): Unreadable | undefined {
  const { plan, newId, paying, options, today } = planning;
  const [{ known, label, floor }] = entries;
  if (entries.length > mostInHousehold)
    return new Unreadable('crowded', { unit: label, limit: mostInHousehold });
  if (!isOnePlace(entries)) return new Unreadable('twoPlaces', { unit: label });
  const unitId = known?.id ?? newId();
  if (!known) plan.units.push({ id: unitId, label, floor });
  const people = newcomers(entries, planning);
  if (!people[0]) return undefined;
  const terms = termsOf(people, label);
  if (terms instanceof Unreadable) return terms;
  const household = householdFor(people[0], people, terms, planning);
  if (household instanceof Unreadable) return household;

  // With no date given, a first household has been there all month, so that this month's rent finds it.
  const startsOn =
    household?.startsOn ?? terms.startsOn ?? (known?.households.length ? today : `${periodOf(today)}-01`);
  const tenancyId = household?.id ?? newId();
  const { leaseEndsOn, rentCents } = terms;
  if (!household) {
    if (leaseEndsOn !== null && leaseEndsOn < startsOn)
      return new Unreadable('leaseEndsEarly', { unit: label });
    plan.tenancies.push({ id: tenancyId, unitId, startsOn, leaseEndsOn });
  }

  const scheduled = rentCents !== null && options.due !== null && !paying.has(tenancyId);
  if (scheduled && options.due !== null) {
    let firstDueDate = options.due;
    while (firstDueDate < startsOn) firstDueDate = dueDateAfter(firstDueDate, options.due);
    plan.schedules.push({
      tenancyId,
      description: planning.rentName,
      amountCents: rentCents,
      firstDueDate,
    });
  } else if (rentCents !== null) planning.findings.skip(people[0].line, 'rentKept', { unit: label });
  else if (planning.hasRents && !paying.has(tenancyId))
    planning.findings.skip(people[0].line, 'noRent', { unit: label });

  for (const [index, person] of people.entries()) {
    const { line, name, email } = person;
    const isKnown = household?.people.some((one) => !one.left && isSame(one, person));
    if (!isKnown) plan.invites.push({ tenancyId, name, email });
    const flag = isKnown ? 'known' : household?.people.length ? 'roommate' : known ? null : 'newUnit';
    plan.rows.push({
      line,
      unit: label,
      name,
      email,
      rentCents: scheduled && index === 0 ? rentCents : null,
      flag,
    });
  }
  return undefined;
}

/** What a roster adds. Those who share a unit are one household, and what is there already stays as it is. */
export function planRoster(
  entries: Entry[],
  given: Omit<Planning, 'plan' | 'rentName' | 'hasRents'>,
): RosterPlan {
  const plan: RosterPlan = { rows: [], units: [], tenancies: [], invites: [], schedules: [] };
  const homes = new Map<string, [Entry, ...Entry[]]>();
  for (const entry of entries) {
    const key = entry.known?.id ?? looseLabel(entry.label);
    if (homes.has(key)) homes.get(key)?.push(entry);
    else homes.set(key, [entry]);
  }

  const hasRents = entries.some(({ rentCents }) => rentCents !== null);
  const planning = { ...given, plan, hasRents, rentName: translator(given.building.locale)('imports.rent') };
  for (const home of homes.values()) {
    const problem = planHome(home, planning);
    if (problem) given.findings.report(home[0].line, problem);
  }
  plan.rows.sort((a, b) => a.line - b.line);
  return plan;
}
