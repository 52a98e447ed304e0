export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  getTime(): number;
  /** Returns the device's current IANA time zone, such as `Europe/Berlin`. */
  getTimeZone(): string;
}
