import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { cleanUpCommands, newFolder, resident } from '../testing/command';

vi.setConfig({ testTimeout: 240_000 });
afterAll(cleanUpCommands);

const DATA_DIR = newFolder();

function importing(kind, file, ...flags) {
  const path = join(import.meta.dirname, '../features/imports/fixtures', file);
  return resident(['import', kind, path, '--building', 'alder house', ...flags], { DATA_DIR }).ended;
}

test("on the demo's data, a question is a problem until a flag answers it", async () => {
  const asked = await importing('charges', 'ambiguous-dates.csv', '--dry-run', '--json');
  expect(asked.code).toBe(1);
  expect(JSON.parse(asked.stdout)).toEqual({
    rows: [],
    skipped: [],
    problems: [{ line: 2, message: expect.stringMatching(/03\/01\/2027.*--dates mdy/) }],
  });

  const flags = ['--dates', 'mdy', '--repeats', 'add'];
  const tried = await importing('charges', 'ambiguous-dates.csv', ...flags, '--dry-run', '--json');
  expect(tried.code).toBe(0);
  expect(JSON.parse(tried.stdout).rows[0]).toMatchObject({
    unit: '4B',
    dueDate: '2027-03-01',
    amountCents: 150000,
  });
  expect((await importing('charges', 'ambiguous-dates.csv', ...flags)).stdout).toContain(
    'Imported: 2 charges · $2,524.10',
  );
  expect((await importing('charges', 'ambiguous-dates.csv')).stdout).toContain('Imported: Nothing new');
});

test.each([
  [['roster', 'missing.csv'], 'Cannot read'],
  [['roster', 'roster.csv', '--map', 'colour=Name'], '--map knows no field "colour"'],
])('%j is refused with the cause', async ([kind, file, ...flags], message) => {
  expect(await importing(kind, file, ...flags)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});
