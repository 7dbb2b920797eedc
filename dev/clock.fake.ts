import type { Clock } from '../src/services/Clock';

/** The system time plus an adjustable offset. */
export class FakeClock implements Clock {
  constructor(public offsetMs: number = 0) {}

  getTime(): number {
    return Date.now() + this.offsetMs;
  }
}
