import { fork } from 'node:child_process';
import { join } from 'node:path';

export default async function startServer() {
  const testServer = fork(join(__dirname, 'server.mts'), { execArgv: ['--import', 'tsx'] });
  const addresses = await new Promise((resolve, reject) => {
    testServer.once('message', resolve);
    testServer.once('exit', () => reject(new Error('The test server did not start')));
  });
  Object.assign(process.env, addresses);
  Object.assign(globalThis, { testServer });
}
