import type { FastifyRequest } from 'fastify';

export function isLoopback(hostname: string): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
}

/** Whether a browser sent this request on behalf of another site. */
export function isForeignOrigin({ headers: { origin, host } }: FastifyRequest, publicUrl: string): boolean {
  if (origin === undefined || origin === publicUrl) return false;
  // A local server answers to both 127.0.0.1 and localhost.
  const local =
    isLoopback(new URL(publicUrl).hostname) && URL.canParse(origin) && isLoopback(new URL(origin).hostname);
  return !(local && origin === `http://${host ?? ''}`);
}
