// Makes a checkout ready to run: `ready.js` installs, `ready.js build` builds too. What is up to date is
// skipped. Nothing goes to stdout, which belongs to the command that follows.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

process.chdir(join(import.meta.dirname, '..'));

const sharedSources = ['package-lock.json', 'tsconfig.base.json', 'domain/src'];
const builds = [
  {
    workspace: 'server',
    title: 'the server',
    output: 'dist/resident.js',
    sources: [...sharedSources, 'package.json', 'server/build.ts', 'server/migrations', 'server/src'],
  },
  {
    workspace: 'app',
    title: 'the web app',
    output: 'dist/web/index.html',
    sources: [...sharedSources, 'app/package.json', 'app/app.json', 'app/brand', 'app/web', 'app/src'],
  },
];

function npm(doing, args) {
  console.error(`${doing}…`);
  // Through a shell, because npm is a batch file on Windows.
  const { status } = spawnSync(`npm ${args}`, { shell: true, stdio: ['ignore', 2, 2] });
  if (status === 0) return;
  console.error(`${doing} failed.`);
  process.exit(1);
}

function packagesIn(lockFile) {
  return JSON.parse(readFileSync(lockFile, 'utf8')).packages;
}

/** npm writes its own lock into node_modules once an install has finished. */
function isInstalled() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, wanted]) =>
      installed[path] ? installed[path].version === wanted.version : wanted.optional,
    );
}

function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !/^(node_modules|testing)$|\.test\./.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprintOf(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder)) hash.update(`${file}\0`).update(readFileSync(file));
  return hash.digest('hex');
}

function buildIfStale({ workspace, title, output, sources }) {
  const stamp = `dist/.${workspace}-sources`;
  const fingerprint = fingerprintOf(sources);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  rmSync(stamp, { force: true });
  npm(`Building ${title}`, `run --silent build --workspace ${workspace}`);
  writeFileSync(stamp, fingerprint);
}

if (!isInstalled()) {
  // `npm ci` would empty node_modules under whatever is running from it.
  // No package needs its install script, and ours would build what a test run does not use.
  const command = existsSync('node_modules') ? 'install --no-save' : 'ci';
  npm(
    'Installing packages',
    `${command} --include=dev --ignore-scripts --no-audit --no-fund --loglevel=error`,
  );
}
if (process.argv[2] === 'build') builds.forEach(buildIfStale);
