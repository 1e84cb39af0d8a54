import { once } from 'node:events';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface MailServer {
  received: { recipients: string[]; mail: ParsedMail }[];
  logins: { username?: string; password?: string | null }[];
  connections: number;
  close: () => Promise<void>;
}

/** A real SMTP server on loopback. Unless `options` say otherwise, it offers STARTTLS with an untrusted certificate. */
export async function startMailServer(port: number, options: SMTPServerOptions = {}): Promise<MailServer> {
  const state: MailServer = {
    received: [],
    logins: [],
    connections: 0,
    close: () =>
      new Promise((resolve) => {
        server.close(() => {
          resolve();
        });
      }),
  };
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, done) {
      state.logins.push({ username, password });
      done(null, { user: username });
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        state.received.push({ recipients: envelope.rcptTo.map(({ address }) => address), mail });
        done();
      }, done);
    },
    ...options,
  });
  // A client that turns the certificate down hangs up mid-handshake.
  server.on('error', () => undefined);
  await once(
    server.listen(port, '127.0.0.1').on('connection', () => state.connections++),
    'listening',
  );
  return state;
}
