// Brings ios/ and android/ into line with app.json.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import settings from '../app.json' with { type: 'json' };
import { problemsOf } from './check.mjs';
import { nativeFiles } from './native-files.mjs';

const problems = problemsOf(settings);
if (problems.length > 0) {
  console.error(problems.map((problem) => `app.json: ${problem}`).join('\n'));
  process.exit(1);
}
for (const [path, content] of await nativeFiles()) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}
