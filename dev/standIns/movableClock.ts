import type {Clock} from '@sanh/common/rules/dates';

/** Runs with real time until it is set; from then on it moves only when told. */
export class MovableClock implements Clock {
  private stoppedAt: number | undefined;
  private ahead = 0;

  now(): Date {
    return new Date((this.stoppedAt ?? Date.now()) + this.ahead);
  }

  set(instant: Date | string): void {
    this.stoppedAt = new Date(instant).getTime();
    this.ahead = 0;
  }

  advance(milliseconds: number): void {
    this.ahead += milliseconds;
  }
}
