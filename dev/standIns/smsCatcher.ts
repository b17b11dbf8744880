import type {Sms, SmsSender} from '@sanh/server/platform/delivery/smsSender';

export class SmsCatcher implements SmsSender {
  /** Oldest first. */
  readonly caught: Sms[] = [];
  failing = false;

  send({to, text}: Sms): Promise<void> {
    if (this.failing) {
      return Promise.reject(new Error('The SMS gateway is down'));
    }
    this.caught.push({to, text});
    return Promise.resolve();
  }
}
