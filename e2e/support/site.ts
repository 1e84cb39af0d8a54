import assert from 'node:assert/strict';
import { startCluster } from '@resident/server/testing/cluster';
import { built, cleanUpCommands, resident } from '@resident/server/testing/command';
import { startMailServer } from '@resident/server/testing/mail-server';
import { serveSettings } from '@resident/server/testing/serving';

export interface Site {
  url: string;
  /** What the SMTP server has received, oldest first. */
  outbox: { readonly mail: { to: string; subject: string; text: string }[] };
}

/** The built `resident serve` on an empty PostgreSQL and a local SMTP server, after `resident admin add`. */
export async function withEmptySite(adminEmail: string, use: (site: Site) => Promise<void>): Promise<void> {
  const cluster = await startCluster(['fsync=off']);
  const settings = await serveSettings(cluster.url);
  const smtp = await startMailServer(Number(new URL(settings.SMTP_URL).port), { hideSTARTTLS: true });
  try {
    await resident(['serve'], settings, built).ready();
    const { code, stderr } = await resident(['admin', 'add', adminEmail], settings, built).ended;
    assert.equal(code, 0, stderr);
    await use({
      url: settings.PUBLIC_URL,
      outbox: {
        get mail() {
          return smtp.received.map(({ recipients, mail: { subject = '', text = '' } }) => ({
            to: recipients.join(),
            subject,
            text,
          }));
        },
      },
    });
  } finally {
    await cleanUpCommands();
    await smtp.close();
    cluster.stop();
  }
}
