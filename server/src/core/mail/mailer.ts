import { FinalFailure, type Job } from '../jobs/job';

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

/** The mail server said no for good. */
export class MailRejected extends FinalFailure {}

export const sendMail: Job<Mail> = {
  name: 'send-mail',
  run: ({ mailer }, mail) => mailer.send(mail),
};
