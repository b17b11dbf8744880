import type {Topic} from '@sanh/common/api/live';
import type {PersonalNotification} from '@sanh/common/inbox/notification';
import type {Unsubscribe} from './Device';

/** How news reaches an open app. */
export interface NotificationChannel {
  /** Starts receiving on this device, until the result is called. */
  register(deviceId: string): Unsubscribe;
  onNotification(
    handler: (notification: PersonalNotification) => void,
  ): Unsubscribe;
  /** Reports the topics whose data may have changed on the server. */
  onStale(handler: (topics: readonly Topic[]) => void): Unsubscribe;
}
