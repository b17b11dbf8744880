import type {DirectoryDelta, Store} from '@sanh/common/directory/models';
import type {KeyValueStorage} from '../../Models/Device';
import {toFailure, type Failure} from '../../Models/Failure';
import {isIntact, restoreIndex} from '../../Search';
import {nextGeneration, type Base, type Generation} from './generation';
import {observable} from './observable';
import type {Outline} from './outline';
import {PartStore} from './PartStore';
import {giveWay, inTimeSlices} from './timeSlices';

/** Asks the server what changed since a cursor or, without one, for everything. */
export type FetchDelta = (cursor?: string) => Promise<DirectoryDelta>;

export interface DirectoryStatus {
  /** True while the saved copy is being opened or synced. */
  busy: boolean;
  /** Why the last sync failed. */
  failure?: Failure;
  /** Some saved stores cannot be read, so the next sync reloads everything. */
  damaged: boolean;
  /** Storage refused the latest generation, which lives in memory meanwhile. */
  unsaved: boolean;
}

const NO_CHANGES = {
  whole: false,
  centers: [],
  categories: [],
  stores: [],
  removedIds: [],
};

function changesNothing(delta: DirectoryDelta): boolean {
  const {whole, centers, categories, stores, removedIds} = delta;
  const lists = [centers, categories, stores, removedIds];
  return !whole && lists.every(list => list.length === 0);
}

/** The phone's copy of one server's directory, shared by all who sign in. */
export class SavedDirectory {
  /** A generation keeps answering until the next one is complete. */
  readonly current = observable<Generation | undefined>(undefined);
  readonly status = observable<DirectoryStatus>({
    busy: true,
    damaged: false,
    unsaved: false,
  });
  /** Settles once the saved copy, if any, has been checked and mended. */
  readonly opened: Promise<void>;

  private readonly parts: PartStore;
  private queue = Promise.resolve();
  private waitingSync?: Promise<void>;

  constructor(storage: KeyValueStorage, root: string) {
    this.parts = new PartStore(storage, root);
    this.opened = this.enqueue(() => this.open());
  }

  /**
   * One sync runs at a time, and all the calls that arrive meanwhile share one
   * more. It never rejects: `status` says how it went.
   */
  sync(fetchDelta: FetchDelta): Promise<void> {
    return (this.waitingSync ??= this.enqueue(() => {
      this.waitingSync = undefined;
      return this.catchUp(fetchDelta);
    }));
  }

  /** Nothing when that center's saved stores are damaged. */
  async storesOf(centerId: string): Promise<Store[] | undefined> {
    const generation = this.current.get();
    const part = generation?.manifest.stores[centerId];
    const stores = part ? await this.parts.readJson<Store[]>(part) : [];
    if (stores) return stores;
    // A sync may have swept the part away in mid-read.
    if (generation !== this.current.get()) return this.storesOf(centerId);
    this.report({damaged: true});
    return undefined;
  }

  private enqueue(work: () => Promise<void>): Promise<void> {
    const done: Promise<void> = this.queue
      .then(() => {
        this.report({busy: true});
        return work();
      })
      .then(() => undefined, toFailure)
      .then(failure => this.report({failure, busy: this.queue !== done}));
    this.queue = done;
    return done;
  }

  private report(changes: Partial<DirectoryStatus>): void {
    this.status.set({...this.status.get(), ...changes});
  }

  private async open(): Promise<void> {
    const manifest = await this.parts.open();
    if (!manifest) return;
    const [outline, savedIndex] = await Promise.all([
      this.parts.readJson<Outline>(manifest.outline),
      this.parts.readText(manifest.index),
    ]);
    if (!outline) return;

    const index = restoreIndex(savedIndex);
    if (index) {
      this.current.set({manifest, outline, index});
      await giveWay();
      if (isIntact(savedIndex)) return this.parts.sweep();
      this.current.set(undefined);
    }
    const base = await this.withStores({manifest, outline});
    if (base) {
      await this.advance({...NO_CHANGES, cursor: manifest.cursor}, base);
    }
  }

  private async catchUp(fetchDelta: FetchDelta): Promise<void> {
    const from = this.status.get().damaged ? undefined : this.current.get();
    const delta = await fetchDelta(from?.manifest.cursor);
    if (!from || delta.whole) return this.advance(delta);
    if (changesNothing(delta)) {
      return this.status.get().unsaved ? this.save(from) : undefined;
    }

    const base = await this.withStores(from);
    return base ? this.advance(delta, base) : this.advance(await fetchDelta());
  }

  /** Nothing when any center's saved stores are damaged. */
  private async withStores(
    generation: Omit<Base, 'stores'>,
  ): Promise<Base | undefined> {
    const groups: Store[][] = [];
    for (const part of Object.values(generation.manifest.stores)) {
      const stores = await this.parts.readJson<Store[]>(part);
      if (!stores) return undefined;
      groups.push(stores);
    }
    return {...generation, stores: groups.flat()};
  }

  private async advance(delta: DirectoryDelta, base?: Base): Promise<void> {
    const next = await inTimeSlices(nextGeneration(this.parts, delta, base));
    this.current.set(next);
    this.report({damaged: false});
    await this.save(next);
  }

  private async save({manifest}: Generation): Promise<void> {
    const [commit] = await Promise.allSettled([this.parts.commit(manifest)]);
    this.report({unsaved: commit.status === 'rejected'});
  }
}
