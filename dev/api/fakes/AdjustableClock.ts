import type { Clock } from "@rueda/api/ports/clock";

/** A clock that can be moved, and keeps running afterwards. */
export class AdjustableClock implements Clock {
  #offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.#offsetMs);
  }

  setTime(now: Date | string): void {
    this.#offsetMs = new Date(now).getTime() - Date.now();
  }
}
