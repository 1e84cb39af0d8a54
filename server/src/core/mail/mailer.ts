import type { Job } from '../jobs/job';

/** Plain text only, so that what people typed can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Takes the POST of a mail program's own Unsubscribe button. */
  unsubscribeUrl?: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

/** The mail server said no for good; trying again will not help. */
export class MailRejected extends Error {}

export const sendMail: Job<Mail> = {
  name: 'send-mail',
  async run({ mailer, log }, mail) {
    try {
      await mailer.send(mail);
    } catch (error) {
      if (!(error instanceof MailRejected)) throw error;
      log.warn({ err: error }, 'The mail server rejected a message');
    }
  },
};
