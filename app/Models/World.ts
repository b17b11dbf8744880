import type {Clock} from '@sanh/common/rules/dates';
import type {ApiClient, UserClient} from './ApiClient';
import type {Device} from './Device';
import type {NotificationChannel} from './NotificationChannel';

/** What an entry point hands to the app. */
export interface World {
  /** Without a trailing slash. What the app stores is kept apart by it. */
  serverUrl: string;
  client: ApiClient;
  openChannel: (client: UserClient) => NotificationChannel;
  device: Device;
  clock: Clock;
}
