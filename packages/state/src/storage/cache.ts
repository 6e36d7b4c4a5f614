import type { IsoTime } from '@msd/domain';

import type { KeyValueStorage } from '../platform';

import { CACHE_ROOT, cachePrefix } from './keys';
import { encode, readStored, takeTurns, tryToStore } from './stored';

// Android's AsyncStorage fails on values of about 2 MB, and at 6 MB in all.
export const MAX_ENTRY_BYTES = 1_000_000;
const MAX_CACHE_BYTES = 4_000_000;
const INDEX_KEY = 'index';

/** An entry never pushes out one of a higher rank. */
export const RANK = { viewed: 0, account: 1, dashboard: 2, records: 3 };

export interface CacheEntry<Payload = unknown> {
  key: string;
  payload: Payload;
  fetchedAt: IsoTime;
}

interface Slot {
  bytes: number;
  rank: number;
}

export const byteLength = (text: string): number => new TextEncoder().encode(text).length;

/** One account's saved answers. No method rejects: what can't be read is a miss, and what can't be stored is left out. */
export class Cache {
  private readonly prefix: string;
  private readonly inTurn = takeTurns();
  /** Least recently used first. */
  private readonly slots = new Map<string, Slot>();
  private storedIndex = '';
  private isIndexDue = false;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    account: string,
  ) {
    this.prefix = cachePrefix(account);
    void this.change(() => this.takeStock());
  }

  get<Payload>(key: string): Promise<CacheEntry<Payload> | null> {
    return this.inTurn(async () => {
      const entry = await readStored<CacheEntry<Payload>>(this.storage, this.prefix + key);
      return entry?.key === key && entry.payload && !Number.isNaN(Date.parse(entry.fetchedAt)) ? entry : null;
    });
  }

  keys(start: string): Promise<string[]> {
    return this.inTurn(async () => [...this.slots.keys()].filter((key) => key.startsWith(start)));
  }

  /** Notes that the user looked at an entry. */
  touch(key: string): Promise<boolean> {
    return this.change(async () => {
      const slot = this.slots.get(key);
      if (slot && this.slots.delete(key)) this.slots.set(key, slot);
    });
  }

  /** True if it was stored. Without `rank`, the entry keeps the one it has. */
  put(entry: CacheEntry, rank?: number): Promise<boolean> {
    return this.change(async () => {
      const { key } = entry;
      const text = encode(entry);
      const slot = this.slotFor(key, text, rank ?? this.slots.get(key)?.rank ?? RANK.viewed);
      this.slots.delete(key);
      try {
        if (slot.bytes >= MAX_ENTRY_BYTES || !(await this.makeRoom(slot))) throw new Error('No room');
        await this.storage.setItem(this.prefix + key, text);
        this.slots.set(key, slot);
      } finally {
        if (!this.slots.has(key)) await this.drop(key);
      }
    });
  }

  remove(key: string): Promise<boolean> {
    return this.change(() => this.drop(key));
  }

  /** Gives `rank` to these entries alone. Those that had it before become ordinary. */
  protect(keys: string[], rank: number): Promise<boolean> {
    return this.change(async () => {
      const chosen = new Set(keys);
      for (const [key, slot] of this.slots) {
        if (chosen.has(key)) slot.rank = Math.max(slot.rank, rank);
        else if (slot.rank === rank) slot.rank = RANK.viewed;
      }
    });
  }

  /** Removes the entries whose keys start with `start`, those that another browser tab wrote included. */
  clear(start = ''): Promise<boolean> {
    return this.change(async () => {
      for (const key of await this.storedKeys()) if (key.startsWith(start)) await this.drop(key);
    });
  }

  /** Removes everything, and ignores whatever arrives later. */
  destroy(): Promise<boolean> {
    const cleared = this.clear();
    this.isClosed = true;
    return cleared;
  }

  private async change(task: () => Promise<void>): Promise<boolean> {
    if (this.isClosed) return false;
    try {
      await this.inTurn(task);
      return true;
    } catch {
      return false;
    } finally {
      this.saveIndexSoon();
    }
  }

  private saveIndexSoon(): void {
    if (this.isIndexDue) return;
    this.isIndexDue = true;
    void this.inTurn(async () => {
      this.isIndexDue = false;
      const index = [...this.slots];
      const text = JSON.stringify(index);
      if (this.isClosed || text === this.storedIndex) return;
      if (await tryToStore(this.storage, this.prefix + INDEX_KEY, index)) this.storedIndex = text;
    });
  }

  /** The key counts twice: it is stored with the value, and in the index. */
  private slotFor(key: string, text: string, rank: number): Slot {
    return { bytes: byteLength(text) + 2 * byteLength(this.prefix + key), rank };
  }

  private async storedKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  /** The index can lag behind the entries after a crash, so the stored keys decide what exists. */
  private async takeStock(): Promise<void> {
    const index = await readStored<[string, Slot][]>(this.storage, this.prefix + INDEX_KEY);
    const listed = new Map(Array.isArray(index) ? index : []);
    const stored = new Set(await this.storedKeys());
    stored.delete(INDEX_KEY);
    for (const [key, slot] of listed) if (stored.delete(key)) this.slots.set(key, slot);
    for (const key of stored) {
      const text = await this.storage.getItem(this.prefix + key).catch(() => null);
      if (text === null) await this.drop(key);
      else this.slots.set(key, this.slotFor(key, text, RANK.viewed));
    }
  }

  private async makeRoom({ bytes, rank }: Slot): Promise<boolean> {
    const slots = [...this.slots];
    let excess = slots.reduce((sum, [, slot]) => sum + slot.bytes, bytes) - MAX_CACHE_BYTES;
    const victims: string[] = [];
    for (let victimRank = 0; victimRank <= rank; victimRank += 1) {
      for (const [key, slot] of slots) {
        if (excess <= 0 || slot.rank !== victimRank) continue;
        victims.push(key);
        excess -= slot.bytes;
      }
    }
    if (excess > 0) return false;
    for (const key of victims) await this.drop(key);
    return true;
  }

  private async drop(key: string): Promise<void> {
    this.slots.delete(key);
    await this.storage.removeItem(this.prefix + key);
  }
}

/** A session can end without a sign-out, as when a tab is closed. Its figures go when somebody else signs in. */
export async function removeOtherCaches(storage: KeyValueStorage, account: string): Promise<void> {
  const keys = await storage.getAllKeys().catch(() => []);
  const others = keys.filter((key) => key.startsWith(CACHE_ROOT) && !key.startsWith(cachePrefix(account)));
  await Promise.all(others.map((key) => tryToStore(storage, key, null)));
}
