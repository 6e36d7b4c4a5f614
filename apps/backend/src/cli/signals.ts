const SIGNALS = ['SIGINT', 'SIGTERM'] as const;
const GIVE_UP_MS = 20_000;
const NPM_LAUNCHERS = ['start', 'cli', 'npx'];
const PARENT_CHECK_MS = 200;
const firstParent = process.ppid;

/** npm passes a signal only to the shell between it and this program, which dies without passing it on. */
function onNpmEnded(listener: () => void): void {
  if (!NPM_LAUNCHERS.includes(process.env.npm_lifecycle_event ?? '')) return;
  setInterval(() => process.ppid !== firstParent && listener(), PARENT_CHECK_MS).unref();
}

/** Stays subscribed, because under npm one Ctrl+C arrives twice and the second must not cut the shutdown short. */
export async function stopRequested(): Promise<void> {
  await new Promise<void>((resolve) => {
    for (const signal of SIGNALS) process.on(signal, () => resolve());
    onNpmEnded(resolve);
  });
  setTimeout(() => process.exit(1), GIVE_UP_MS).unref();
}
