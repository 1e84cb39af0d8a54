import { filesApi } from '@resident/domain/core/files';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { pino } from 'pino';
import { afterAll, expect, test, vi } from 'vitest';
import { formWith } from '../../testing/client';
import { pdf } from '../../testing/images';
import { addBuilding } from '../../testing/people';
import { everythingStored } from '../../testing/stored';
import { startWorld } from '../../testing/world';

const logged: string[] = [];
const world = await startWorld({ log: pino({ level: 'error' }, { write: (entry) => logged.push(entry) }) });
afterAll(world.close);
const maya = await (await addBuilding(world)).resident('4B');

test("an outside service's 4xx is our fault: logged, hidden from the caller and rolled back", async () => {
  const denied = Object.assign(new Error('Bucket denied'), { statusCode: 403 });
  vi.spyOn(world.services.fileStore, 'put').mockRejectedValueOnce(denied);
  const before = await everythingStored(world);
  const refusal = await maya.refused(filesApi.upload, { body: formWith(pdf) });
  expect(refusal).toMatchObject({ status: 500, code: 'internal' });
  expect(refusal.message).not.toContain('Bucket');
  expect(logged.join()).toContain('Bucket denied');
  // The job that is left erases any bytes that got through.
  expect(await everythingStored(world)).toEqual({ ...before, 'pgboss.job': expect.any(String) as string });
});

test('text with nothing to see counts as missing', async () => {
  const refusal = await maya.refused(accountsApi.saveProfile, { body: { name: '\u200b \u202e' } });
  expect(refusal.fields).toEqual({ name: 'This is required' });
});
