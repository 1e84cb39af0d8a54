import type { Page } from '@playwright/test';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { queryOnce } from '@resident/server/core/database/database';
import type { Client } from '@resident/server/testing/client';
import { draft } from '@resident/server/testing/imports';
import type { World } from '@resident/server/testing/world';

type Links = Record<string, string | { path: string; screens: Links }>;

interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  memoizedProps: { linking?: { config: { screens: Links } } } | null;
  stateNode: { current: Fiber };
}

/** Runs in the page. The sections import React Native, so their links are read from the running navigator. */
function readLinks(): Links | undefined {
  const find = (fiber: Fiber | null): Links | undefined =>
    fiber
      ? (fiber.memoizedProps?.linking?.config.screens ?? find(fiber.child) ?? find(fiber.sibling))
      : undefined;
  const [, root] = Object.entries(document.getElementById('root') ?? {}).find(([key]) =>
    key.startsWith('__reactContainer'),
  ) as [string, Fiber];
  return find(root.stateNode.current);
}

function pathsIn(links: Links, under = ''): string[] {
  return Object.values(links).flatMap((link) =>
    typeof link === 'string'
      ? [`${under}/${link}`.replace(/\/$/, '')]
      : pathsIn(link.screens, `${under}/${link.path}`),
  );
}

/** The URL of every screen, as the app declares it: `/m/:membershipId/rent/charges/:chargeId`. */
export async function declaredPaths(page: Page): Promise<string[]> {
  const links = await (await page.waitForFunction(readLinks)).jsonValue();
  // The bare address only passes people on.
  return pathsIn(links ?? {}).filter((path) => path !== '');
}

/** The sample account that opens a path. The admin, who manages every building, opens the rest. */
const visitors = {
  '4b': /^\/(profile|m\/:membershipId\/(home|updates|community|requests|rent|packages|office|more|notifications|amenities\/(:|bookings\/)))/,
  '19a': /\/move-in(\/|$)/,
  desk: /\/log-repair$/,
  '4b-former': /\/moved-out$/,
};

export function visitorOf(path: string): string {
  return Object.entries(visitors).find(([, paths]) => paths.test(path))?.[0] ?? 'admin';
}

const ofMaya = `"tenancyId" = (select "tenancyId" from maya)`;
const inAlder = `"buildingId" = (select "buildingId" from maya)`;
const withMaya = `(select id from maya) in ("authorId", "otherId")`;

/** A sample row for each parameter, by its name or, where that is not enough, with the word before it. */
const rows: Record<string, string> = {
  ':buildingId': 'select "buildingId" from maya',
  ':tenancyId': 'select "tenancyId" from maya',
  ':unitId': 'select "unitId" from tenancies where id = (select "tenancyId" from maya)',
  ':requestId': `select id from requests where ${ofMaya} order by number desc`,
  ':chargeId': `select id from charges where ${ofMaya} order by "dueDate" desc`,
  ':packageId': `select id from packages where ${ofMaya} and status = 'waiting'`,
  ':bookingId': `select id from bookings where ${ofMaya} order by "startsAt" desc`,
  ':amenityId': `select id from amenities where ${inAlder} order by name`,
  ':postId': `select id from posts where ${inAlder} and audience = 'building' and status = 'published' order by urgent desc, "startsAt"`,
  ':stepId': `select id from move_in_steps where ${inAlder} and type = 'upload' order by position`,
  ':memberId': `select m.id from memberships m join users u on u.id = "userId" where email = '19a@example.com'`,
  ':reviewId': `select id from reviews where ${inAlder}`,
  'threads/:conversationId': `select id from conversations where ${inAlder} and kind = 'thread' order by "visibleCount" desc`,
  'messages/:conversationId': `select id from conversations where kind = 'dm' and ${withMaya}`,
  ':conversationId': `select id from conversations where kind = 'office' and ${withMaya}`,
};

async function sampleId({ services }: World, query: string | undefined, path: string): Promise<string> {
  if (query === undefined) throw new Error(`Add a sample row for ${path} to e2e/support/tour.ts`);
  const found = await queryOnce(
    services.database.pool,
    `
    with maya as (select m.* from memberships m join users u on u.id = "userId" where email = '4b@example.com')
    ${query} limit 1`,
  );
  const [id] = Object.values<string>(found.rows[0] ?? {});
  if (id === undefined) throw new Error(`The sample portfolio has no row for ${path}`);
  return id;
}

/** A declared path with sample rows in place of its parameters. */
export async function addressOf(world: World, visitor: Client, path: string): Promise<string> {
  const { memberships } = await visitor.call(accountsApi.me);
  visitor.membershipId = memberships.find(({ building }) => building.name === 'Alder House')?.id;
  let address = path.replace(':membershipId', visitor.membershipId ?? '');
  if (path.endsWith(':draftId')) {
    const { params } = await draft(visitor, 'Unit,Amount,Due\n4B,1500,01/03/2099\n41B,75,01/03/2099');
    address = address.replace(':kind/:draftId', `charges/${params.draftId}`);
  }
  for (const [, before, name = ''] of address.matchAll(/([^/]+\/)(:\w+)/g))
    address = address.replace(name, await sampleId(world, rows[`${before}${name}`] ?? rows[name], path));
  return address;
}
