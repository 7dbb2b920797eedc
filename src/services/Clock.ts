export interface Clock {
  /** Returns the device's time, in milliseconds since the epoch. The user can set it back. */
  getTime(): number;
}
