import type {UserClient} from '../../Models/ApiClient';
import type {Unsubscribe} from '../../Models/Device';
import {isOutage, toFailure, type Failure} from '../../Models/Failure';
import {backoff} from '../Network/backoff';
import {deliver} from './deliver';
import {threadKey, type Content, type Entry, type OutboxItem} from './entry';
import type {Outbox} from './Outbox';

interface Listener {
  onArrival: (content: Content) => void;
  onOutage: () => void;
}

/** A 401 ends the sign-in, so its item waits for the user's next one. */
const PASSING_STATUSES = [401, 408, 429];

function willPass(failure: Failure): boolean {
  const {status = 0} = failure;
  return (
    isOutage(failure) || status >= 500 || PASSING_STATUSES.includes(status)
  );
}

/** An item waits only for those ahead of it in its own lane. */
function laneOf({content, localId}: Entry): string {
  return content.kind === 'message' ? threadKey(content.to) : localId;
}

/** Sends an outbox's items one at a time, so that uploads never share a poor connection. */
export class Courier {
  private listener?: Listener;
  private busy = false;
  private readonly misses = new Map<string, number>();
  private readonly pauses = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly outbox: Outbox,
    private readonly client: UserClient,
  ) {}

  start(listener: Listener): Unsubscribe {
    this.listener = listener;
    const unsubscribe = this.outbox.subscribe(() => void this.work());
    this.retryNow();
    return () => {
      this.listener = undefined;
      unsubscribe();
      this.endPauses();
    };
  }

  retryNow(): void {
    this.endPauses();
    void this.work();
  }

  private async work(): Promise<void> {
    if (this.busy) return;
    this.busy = true;
    for (let item = this.next(); item && this.listener; item = this.next()) {
      await this.attempt(item);
    }
    this.busy = false;
  }

  private next(): OutboxItem | undefined {
    const taken = new Set<string>();
    for (const item of this.outbox.list()) {
      if (item.receipt || taken.has(laneOf(item))) continue;
      if (!item.failure && !this.pauses.has(item.localId)) return item;
      taken.add(laneOf(item));
    }
    return undefined;
  }

  /** Once stopped it writes nothing, since the user's next sign-in owns the entries. */
  private async attempt(entry: Entry): Promise<void> {
    let latest = entry;
    try {
      const receipt = await deliver(this.client, entry, async photos => {
        latest = {...entry, photos};
        if (this.listener) await this.outbox.noteProgress(latest);
      });
      if (this.listener) await this.outbox.noteArrival(latest, receipt);
      this.listener?.onArrival(entry.content);
    } catch (error) {
      if (!this.listener) return;
      const failure = toFailure(error);
      if (isOutage(failure)) this.listener.onOutage();
      if (willPass(failure)) this.pause(entry.localId);
      else await this.outbox.noteProgress({...latest, failure});
    }
  }

  private pause(localId: string): void {
    const misses = this.misses.get(localId) ?? 0;
    const timer = setTimeout(() => {
      this.pauses.delete(localId);
      void this.work();
    }, backoff(misses));
    this.misses.set(localId, misses + 1);
    this.pauses.set(localId, timer);
  }

  private endPauses(): void {
    this.pauses.forEach(timer => clearTimeout(timer));
    this.pauses.clear();
    this.misses.clear();
  }
}
