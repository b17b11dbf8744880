import {SECOND} from '@sanh/common/rules/dates';

export interface Sms {
  /** In E.164 form. */
  to: string;
  text: string;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}

export function createGatewaySender(url: string, token?: string): SmsSender {
  return {
    async send({to, text}) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(token && {authorization: `Bearer ${token}`}),
        },
        body: JSON.stringify({to, text}),
        redirect: 'error',
        signal: AbortSignal.timeout(10 * SECOND),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`The SMS gateway answered ${response.status}`);
      }
    },
  };
}
