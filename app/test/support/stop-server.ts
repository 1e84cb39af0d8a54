import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export default async function stopServer() {
  const { testServer } = globalThis as unknown as { testServer: ChildProcess };
  testServer.disconnect();
  await once(testServer, 'exit');
}
