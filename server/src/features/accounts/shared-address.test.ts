import { MINUTE } from '@resident/domain/core/calendar';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { signInLimits } from '@resident/domain/features/accounts/rules';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { afterAll, expect, test } from 'vitest';
import { addBuilding } from '../../testing/people';
import { atOnce } from '../../testing/races';
import { newEmail, signIn } from '../../testing/sign-in';
import { startWorld } from '../../testing/world';

// The clock stands still, so that a slow machine cannot spread the calls over two counting windows.
let now = new Date();
const world = await startWorld({ clock: () => now });
afterAll(world.close);

test(
  '300 people behind one network address each mistype, sign in and join',
  { timeout: 300_000 },
  async () => {
    const building = await addBuilding(world);
    const [manager, { tenancyId }] = [await building.staff('manager'), await building.resident('1A')];
    const joined = new Set<string>();
    await atOnce(10, async () => {
      for (let turn = 0; turn < 30; turn++) {
        const email = newEmail();
        const mistyped = await world.anonymous.send(accountsApi.signIn, { body: { email, code: '000000' } });
        expect(mistyped.status).toBe(401);
        const person = await signIn(world, email);
        const { inviteCode } = await manager.call(portfolioApi.invite, { params: { tenancyId }, body: {} });
        joined.add((await person.call(portfolioApi.redeemInvite, { body: { inviteCode } })).membershipId);
      }
    });
    expect(joined.size).toBe(300);
  },
);

test('past its own limit an address waits, whatever it claims to forward for', async () => {
  await signIn(world);
  const { name, most } = signInLimits.callsPerAddress;
  await world.db.updateTable('attempts').set({ count: most }).where('name', '=', name).execute();
  const given = { body: { email: newEmail() }, headers: { 'x-forwarded-for': '203.0.113.9' } };
  expect((await world.anonymous.refused(accountsApi.requestCode, given)).status).toBe(429);
  now = new Date(+now + 10 * MINUTE);
  await signIn(world);
});
