import {SECOND} from '@sanh/common/rules/dates';
import {createTransport} from 'nodemailer';

/** Plain text only, so that what users wrote can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  });
  return {
    async send({to, subject, text}) {
      await transport.sendMail({from, to, subject, text});
    },
  };
}
