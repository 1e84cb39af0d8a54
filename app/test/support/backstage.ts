import { type Endpoint, type OutputOf, urlOf } from '@resident/domain/core/endpoint';
import type { Given } from '../../src/core/http';

interface Building {
  manager: { accessToken: string; membershipId: string; email: string };
  /** Lives in 4B. */
  resident: { email: string; tenancyId: string; membershipId: string };
  desk: { email: string };
}

async function ask<Answer>(path: string) {
  return (await (await fetch(`${process.env.TEST_BACKSTAGE_URL}${path}`)).json()) as Answer;
}

/** A building of the test's own, whose manager works through the API as if at another device. */
export async function addBuilding() {
  const building = await ask<Building>('/building');
  const { accessToken, membershipId } = building.manager;

  async function asManager<E extends Endpoint>(endpoint: E, { params, body }: Given<E> = {}) {
    const path = urlOf(endpoint, { params: { membershipId, ...params } });
    const response = await fetch(`${process.env.TEST_SERVER_URL}${path}`, {
      method: endpoint.method,
      headers: {
        authorization: `Bearer ${accessToken}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${endpoint.path}: ${await response.text()}`);
    return (await response.json()) as OutputOf<E>;
  }

  return { ...building, asManager };
}

export async function signInCode(email: string) {
  const { mail } = await ask<{ mail: { to: string; text: string }[] }>('/outbox');
  const code = mail
    .flatMap(({ to, text }) => (to === email && /code is (\d{6})/.exec(text)?.[1]) || [])
    .at(-1);
  if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
  return code;
}

/** Runs the server's jobs, then gives the pushes that this person has been sent. */
export async function sentPushes(email: string) {
  const { push } = await ask<{ push: { to: string; type: string; id: string }[] }>('/outbox');
  return push.filter(({ to }) => to === email);
}
