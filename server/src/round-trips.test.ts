import { accountsApi } from '@resident/domain/features/accounts/contract';
import { homeApi } from '@resident/domain/features/home/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import type { Pool } from './core/database/database';
import { freshDatabase } from './testing/databases';
import { addBuilding } from './testing/people';
import { startWorld } from './testing/world';

const statements: string[] = [];

function recording(pool: Pool): Pool {
  return {
    async connect() {
      const { query, release } = await pool.connect();
      return {
        release,
        query(text, values) {
          statements.push(text);
          return query(text, values);
        },
      };
    },
  };
}

const { database } = await freshDatabase(pino({ level: 'error' }));
const world = await startWorld({ database: { ...database, pool: recording(database.pool) } });
afterAll(world.close);

const building = await addBuilding(world);
const [resident, manager] = [await building.resident('4B'), await building.staff('manager')];
const { id } = await resident.call(maintenanceApi.create, {
  body: { category: 'other', location: 'Hall', description: 'The door sticks shut.', entryPermitted: true },
});
const request = { id, unitLabel: '4B' };

test.each([
  ["a resident's list", () => resident.call(maintenanceApi.list), { items: [request] }],
  ["a resident's request", () => resident.call(maintenanceApi.get, { params: { requestId: id } }), request],
  ['Home', () => resident.call(homeApi.get), { requests: [request] }],
  ["a resident's profile", () => resident.call(accountsApi.me), { id: resident.userId }],
  ['the staff queue', () => manager.call(maintenanceApi.list), { items: [request] }],
])('%s costs one statement, with its access check', async (_name, read, answer) => {
  statements.length = 0;
  expect(await read()).toMatchObject(answer);
  expect(statements).toHaveLength(1);
});
