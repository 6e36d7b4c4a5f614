const SIGNALS = ['SIGINT', 'SIGTERM'] as const;
const GIVE_UP_MS = 20_000;

/** Stays subscribed, because under npm one Ctrl+C arrives twice and the second must not cut the shutdown short. */
export const stopRequested = (): Promise<void> =>
  new Promise((resolve) => {
    for (const signal of SIGNALS) {
      process.on(signal, () => {
        setTimeout(() => process.exit(1), GIVE_UP_MS).unref();
        resolve();
      });
    }
  });
