// An instant (`…At`) is epoch milliseconds. A day is `YYYY-MM-DD` in the device's zone at the time.

export * from './family';
export * from './ledger';
export * from './rewards';
export * from './rules';
export * from './tasks';
export * from './timer';
