import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import type {Mail} from '@sanh/server/platform/delivery/mailer';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

export interface MailCatcher {
  url: string;
  /** Oldest first. */
  caught: Mail[];
  stop(): Promise<void>;
  /** Listens again, at the same address. */
  restart(): Promise<void>;
}

async function listen(port: number, caught: Mail[]): Promise<SMTPServer> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, done) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({subject = '', text = ''}) => {
          caught.push(
            ...envelope.rcptTo.map(({address}) => ({
              to: address,
              subject,
              text,
            })),
          );
          done();
        }, done);
    },
  });
  // A sender that is killed resets its connection, which is no fault of the catcher's.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return smtp;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const caught: Mail[] = [];
  let smtp = await listen(0, caught);
  const {port} = smtp.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    caught,
    stop: () => new Promise(resolve => smtp.close(resolve)),
    async restart() {
      smtp = await listen(port, caught);
    },
  };
}
