import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { mountWeb } from './web';

test.each(['/', '/index.html', '/m/1/rent'])(
  '%s runs only our own scripts, in no frame, over HTTPS',
  async (url) => {
    const root = mkdtempSync(join(tmpdir(), 'resident-web-'));
    onTestFinished(() => rmSync(root, { recursive: true }));
    writeFileSync(join(root, 'index.html'), 'The app');
    const app = fastify();
    await mountWeb(app, root, 'https://residents.example.com');

    const { body, headers } = await app.inject(url);
    expect(body).toBe('The app');
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self' 'wasm-unsafe-eval'",
        "connect-src 'self'",
        "object-src 'none'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
  },
);
