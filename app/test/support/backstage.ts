// Reaches the set-up in server.mts. People come back as the API clients that the browser tests use too.
import { Client } from '@resident/server/testing/client';
import type { Member, Resident } from '@resident/server/testing/people';
import type { BuildingOptions } from './server.mts';

async function ask<Answer>(what: string, given: object = {}) {
  const request = { method: 'POST', body: JSON.stringify(given) };
  const response = await fetch(`${process.env.TEST_BACKSTAGE_URL}/${what}`, request);
  const answer = await response.text();
  if (!response.ok) throw new Error(answer);
  return JSON.parse(answer, (_, value) =>
    value?.accessToken ? Object.assign(new Client(value.url), value) : value,
  ) as Answer;
}

interface Building {
  name: string;
  inAWeek: string;
  manager: Member;
  desk: Member;
  /** Lives in 4B. */
  resident: Resident;
  /** Lives in 5A. */
  neighbour: Resident;
}

/** A building of the test's own, whose people work through the API as if at other devices. */
export async function addBuilding(options?: BuildingOptions) {
  const building = await ask<Building>('building', options);
  const asManager: Client['call'] = (endpoint, given) => building.manager.call(endpoint, given);
  return { ...building, asManager };
}

/** A resident who owes 1,500.00. */
export function addBill() {
  return ask<Resident>('bill');
}

export async function signInCode(email: string) {
  const mail = await ask<{ text: string }[]>('mail', { email });
  const code = mail.flatMap(({ text }) => /\b\d{6}\b/.exec(text) ?? []).at(-1);
  if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
  return code;
}

export function runJobs() {
  return ask('jobs');
}

/** Runs the server's jobs, then gives the pushes that this person has been sent. */
export function sentPushes(email: string) {
  return ask<object[]>('pushes', { email });
}

export function devicesOf(email: string) {
  return ask<object[]>('devices', { email });
}
