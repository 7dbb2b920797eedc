export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DAY_COUNT = 7;

/** Times are milliseconds since the epoch, read from the device's clock. */
export interface Trial {
  startedAt: number;
  /** Never decreases, so setting the clock back returns no trial time. */
  elapsedMs: number;
  lastClockTime: number;
  maxClockTime: number;
}

export function startTrial(now: number): Trial {
  return {
    startedAt: now,
    elapsedMs: 0,
    lastClockTime: now,
    maxClockTime: now,
  };
}

/**
 * Adds the time since the last clock reading. The trial keeps running on a
 * clock that was set back, and the jump that corrects such a clock is not counted.
 */
export function advanceTrial(trial: Trial, now: number): Trial {
  const isClockBehind = now < trial.maxClockTime;
  const previousTime = isClockBehind ? trial.lastClockTime : trial.maxClockTime;
  return {
    startedAt: trial.startedAt,
    elapsedMs: trial.elapsedMs + Math.max(0, now - previousTime),
    lastClockTime: now,
    maxClockTime: Math.max(trial.maxClockTime, now),
  };
}

export function getTrialRemainingMs(trial: Trial, now: number): number {
  const { elapsedMs } = advanceTrial(trial, now);
  return Math.max(0, TRIAL_DAY_COUNT * DAY_MS - elapsedMs);
}
