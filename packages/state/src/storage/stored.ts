import type { SecureStorage } from '../platform';

/** Every stored value carries it, so that a later release can tell what to migrate. */
const FORMAT_VERSION = 1;

export const encode = (value: unknown): string => JSON.stringify({ version: FORMAT_VERSION, value });

/** Null for a value that is absent, unreadable, corrupt or of another format. */
export async function readStored<Value>(storage: SecureStorage, key: string): Promise<Value | null> {
  try {
    const { version, value } = JSON.parse((await storage.getItem(key)) ?? '{}') as { version?: number; value?: Value };
    return version === FORMAT_VERSION ? (value ?? null) : null;
  } catch {
    return null;
  }
}

/** For what the app can do without: false if the storage refused. Null removes the value. */
export async function tryToStore(storage: SecureStorage, key: string, value: unknown): Promise<boolean> {
  try {
    await (value === null ? storage.removeItem(key) : storage.setItem(key, encode(value)));
    return true;
  } catch {
    return false;
  }
}

export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after another, in the order given. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
