import { createServer, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { type Answer, listenAsPushService, type PushService } from './service';

export function startHttpService(
  answer: (request: IncomingMessage, body: Buffer) => Answer,
): Promise<PushService> {
  return listenAsPushService(
    createServer((request, response) => {
      buffer(request).then(
        (received) => {
          const { status, body, headers } = answer(request, received);
          response.writeHead(status, headers).end(JSON.stringify(body));
        },
        () => request.destroy(),
      );
    }),
  );
}
