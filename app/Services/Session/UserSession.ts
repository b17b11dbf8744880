import type {User} from '@sanh/common/accounts/models';
import {
  IDLE_LIMIT,
  sessionEndpoints,
  type Tokens,
} from '@sanh/common/accounts/sessionEndpoints';
import {MINUTE} from '@sanh/common/rules/dates';
import type {UserClient} from '../../Models/ApiClient';
import type {World} from '../../Models/World';
import {Outbox} from '../Outbox/Outbox';
import {openPrivateStore, type PrivateStore} from './privateStore';
import {openSavedAnswers, type SavedAnswers} from './savedAnswers';
import {createUserClient} from './userClient';

/** A phone's clock may be corrected a little, but not wound back to stay signed in. */
const CLOCK_CORRECTION = 2 * MINUTE;

export type EndReason = 'signedOut' | 'idle' | 'refused';

/** What the keystore holds between launches. */
export interface SavedSignIn {
  user: User;
  tokens: Tokens;
  lastTouchAt: number;
}

export function keystoreKey({serverUrl}: Pick<World, 'serverUrl'>): string {
  return `sign-in/${serverUrl}`;
}

export async function readSavedSignIn(
  world: World,
): Promise<SavedSignIn | null> {
  const saved = await world.device.secureStore.get(keystoreKey(world));
  return saved ? (JSON.parse(saved) as SavedSignIn) : null;
}

/** One user's sign-in on this phone, and all that only it may open. */
export class UserSession {
  readonly client: UserClient;
  readonly outbox: Outbox;
  private over = false;
  private unsaved = false;
  private reportedTouchAt = 0;

  static async open(
    world: World,
    signIn: SavedSignIn,
    onEnd: (reason: EndReason) => void,
  ): Promise<UserSession> {
    const store = await openPrivateStore(world, signIn.user.id);
    const session = new UserSession(
      world,
      signIn,
      store,
      await openSavedAnswers(store),
      onEnd,
    );
    await session.outbox.load();
    await session.save({});
    return session;
  }

  private constructor(
    private readonly world: World,
    private signIn: SavedSignIn,
    readonly store: PrivateStore,
    readonly answers: SavedAnswers,
    private readonly onEnd: (reason: EndReason) => void,
  ) {
    this.outbox = new Outbox(world, store);
    this.client = createUserClient(world.client, {
      current: () => (this.over ? null : this.signIn.tokens),
      replace: tokens => this.save({tokens}),
      refused: () => void this.end(this.isIdle() ? 'idle' : 'refused'),
    });
  }

  get ended(): boolean {
    return this.over;
  }

  /** A locked iPhone refuses the write, so `reportTouch` makes it again. */
  async save(changes: Partial<SavedSignIn>): Promise<void> {
    if (this.over) return;
    this.signIn = {...this.signIn, ...changes};
    const [write] = await Promise.allSettled([
      this.world.device.secureStore.set(
        keystoreKey(this.world),
        JSON.stringify(this.signIn),
      ),
    ]);
    this.unsaved = write.status === 'rejected';
  }

  /** Timers sleep while the phone does, so a touch may come too late to count. */
  touch(): void {
    this.lockIfIdle();
    this.signIn = {
      ...this.signIn,
      lastTouchAt: this.world.clock.now().getTime(),
    };
  }

  lockIfIdle(): void {
    if (this.isIdle()) void this.end('idle');
  }

  /** Tells the keystore and the server of the latest touch, if they do not know it. */
  async reportTouch(): Promise<void> {
    const {lastTouchAt} = this.signIn;
    const touched = lastTouchAt !== this.reportedTouchAt;
    if (touched || this.unsaved) await this.save({});
    if (this.over || !touched) return;
    await this.client.call(sessionEndpoints.reportActivity, {
      idleMs: Math.max(0, this.idleMs()),
    });
    this.reportedTouchAt = lastTouchAt;
  }

  /** Drops the tokens. The encrypted store stays, for this user's next sign-in. */
  async end(reason: EndReason): Promise<void> {
    if (this.over) return;
    this.over = true;
    this.onEnd(reason);
    const {device, client} = this.world;
    // A server that is not told ends the sign-in itself, once it has been idle.
    await Promise.allSettled([
      device.secureStore.remove(keystoreKey(this.world)),
      device.files.clearDownloads(),
      client.call(sessionEndpoints.signOut, {}, this.signIn.tokens.accessToken),
    ]);
  }

  private idleMs(): number {
    return this.world.clock.now().getTime() - this.signIn.lastTouchAt;
  }

  private isIdle(): boolean {
    return this.idleMs() >= IDLE_LIMIT || this.idleMs() < -CLOCK_CORRECTION;
  }
}
