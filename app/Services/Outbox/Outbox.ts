import {Buffer} from 'buffer';
import type {LocalFile} from '../../Models/Device';
import type {World} from '../../Models/World';
import {createSignal} from '../createSignal';
import type {PrivateStore} from '../Session/privateStore';
import {
  FORMAT_VERSION,
  storedEntry,
  type Content,
  type Entry,
  type KeptPhoto,
  type OutboxItem,
  type Receipt,
} from './entry';

const PREFIX = 'outbox/';
const ID_BYTES = 16;

/**
 * One user's requests and messages on their way to the server. An item that
 * has arrived stays in memory with its receipt, to be shown until a list has it.
 */
export class Outbox {
  private items: readonly OutboxItem[] = [];
  private lastPosition = 0;
  private readonly changed = createSignal();

  readonly subscribe = this.changed.subscribe;

  constructor(
    private readonly world: Pick<World, 'device' | 'clock'>,
    private readonly store: PrivateStore,
  ) {}

  /** The oldest first. */
  readonly list = (): readonly OutboxItem[] => this.items;

  /** An entry from a later version of the app is left as it is. */
  async load(): Promise<void> {
    for (const name of await this.store.names(PREFIX)) {
      const {data: entry} = storedEntry.safeParse(await this.store.get(name));
      if (entry) this.show(entry.localId, entry);
    }
    this.lastPosition = this.items.at(-1)?.position ?? 0;
  }

  /**
   * Resolves once the item would survive the app being killed, and changes
   * nothing if it rejects. It takes the id and the place of the one it `replaces`.
   */
  async add(
    content: Content,
    files: readonly LocalFile[],
    replaces?: OutboxItem,
  ): Promise<void> {
    const {device, clock} = this.world;
    const entry: Entry = {
      version: FORMAT_VERSION,
      localId:
        replaces?.localId ??
        Buffer.from(device.randomBytes(ID_BYTES)).toString('hex'),
      position: replaces?.position ?? ++this.lastPosition,
      queuedAt: clock.now().toISOString(),
      content,
      photos: [],
    };
    try {
      for (const file of files) {
        entry.photos.push({file: await device.files.keep(file)});
      }
      await this.store.set(PREFIX + entry.localId, entry);
    } catch (error) {
      await this.removePhotos(entry.photos);
      throw error;
    }
    this.show(entry.localId, entry);
    await this.removePhotos(replaces?.photos ?? []);
  }

  async discard(entry: Entry): Promise<void> {
    await this.erase(entry);
    this.show(entry.localId);
  }

  /** A full disk must not stop the sending. What it fails to note is only done again. */
  async noteProgress(entry: Entry): Promise<void> {
    await Promise.allSettled([this.store.set(PREFIX + entry.localId, entry)]);
    this.show(entry.localId, entry);
  }

  /** An entry that cannot be erased is sent again, and the server knows its `localId`. */
  async noteArrival(entry: Entry, receipt: Receipt): Promise<void> {
    this.show(entry.localId, {...entry, receipt});
    await Promise.allSettled([this.erase(entry)]);
  }

  private async erase({localId, photos}: Entry): Promise<void> {
    await this.store.remove(PREFIX + localId);
    await this.removePhotos(photos);
  }

  private async removePhotos(photos: readonly KeptPhoto[]): Promise<void> {
    const {files} = this.world.device;
    await Promise.allSettled(photos.map(({file}) => files.remove(file)));
  }

  private show(localId: string, item?: OutboxItem): void {
    this.items = this.items
      .filter(other => other.localId !== localId)
      .concat(item ?? [])
      .sort((one, other) => one.position - other.position);
    this.changed.emit();
  }
}
