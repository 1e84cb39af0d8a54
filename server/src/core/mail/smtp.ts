import { createTransport, type NodemailerError, type Transporter } from 'nodemailer';
import { isLoopback } from '../http/origin';
import { type Mailer, MailRejected } from './mailer';

const loginRequired = 530;

/** `url` is `smtp://user:password@host:587`, or `smtps://…` for TLS from the first byte. */
function transportTo(url: string): Transporter {
  const { protocol, hostname, port, username, password } = new URL(url);
  const secure = protocol === 'smtps:' || port === '465';
  return createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port || (secure ? 465 : 587)),
    secure,
    // Left alone, nodemailer sends in the clear to a server that offers no STARTTLS.
    ...(isLoopback(hostname) ? { ignoreTLS: true } : { requireTLS: true }),
    ...(username && { auth: { user: decodeURIComponent(username), pass: decodeURIComponent(password) } }),
    connectionTimeout: 8000,
    greetingTimeout: 8000,
    socketTimeout: 20_000,
  });
}

/** Connects and signs in, and sends nothing. */
export async function verifySmtp(url: string): Promise<void> {
  await transportTo(url).verify();
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = transportTo(url);
  return {
    async send({ to, subject, text, unsubscribeUrl }) {
      // Reserved for addresses that exist nowhere, so it could only bounce.
      if (to.endsWith('.invalid')) return;
      const list = unsubscribeUrl ? { unsubscribe: unsubscribeUrl, unsubscribePost: true } : undefined;
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text, list });
      } catch (error) {
        // A refused login or STARTTLS is permanent too, but it is the operator's to mend, so the mail waits.
        const { permanent, command, response = '', responseCode } = error as NodemailerError;
        if (permanent && responseCode !== loginRequired && (command === 'RCPT TO' || command === 'DATA')) {
          throw new MailRejected(`The mail server rejected it: ${response}`);
        }
        throw error;
      }
    },
  };
}
