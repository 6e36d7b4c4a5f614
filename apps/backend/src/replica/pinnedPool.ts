import type {
  DuckDBConnection,
  DuckDBInstance,
  DuckDBMaterializedResult,
  DuckDBPreparedStatement,
} from '@duckdb/node-api';
import { LRUCache } from 'lru-cache';

import { execute } from './connection';
import type { SqlParams } from './types';

/** One thread of Node's pool stays free for the sync, passwords and compression. */
const POOL_SIZE = Math.max(1, (Number(process.env.UV_THREADPOOL_SIZE) || 4) - 1);
const STATEMENTS_KEPT = 200;

interface Pinned {
  connection: DuckDBConnection;
  statements: LRUCache<string, DuckDBPreparedStatement>;
}

/**
 * Connections whose open transactions all see one version of the replica. Requests share them, so a request is
 * consistent without a BEGIN of its own, and its queries can run side by side.
 */
export class PinnedPool {
  private readonly idle: Pinned[] = [];
  private readonly waiting: ((pinned: Pinned | undefined) => void)[] = [];
  private size = 0;

  private constructor(
    private readonly instance: DuckDBInstance,
    private readonly version: number,
    private readonly onError: (error: unknown) => void,
  ) {}

  static async open(instance: DuckDBInstance, version: number, onError: (error: unknown) => void): Promise<PinnedPool> {
    const pool = new PinnedPool(instance, version, onError);
    for (let count = 0; count < POOL_SIZE; count++) await pool.grow();
    return pool;
  }

  async run(sql: string, params?: SqlParams): Promise<DuckDBMaterializedResult> {
    const pinned =
      this.idle.pop() ?? (this.size > 0 && (await new Promise<Pinned | undefined>((take) => this.waiting.push(take))));
    if (!pinned) throw new Error('This version of the replica can no longer be read');
    try {
      let statement = pinned.statements.get(sql);
      if (!statement) pinned.statements.set(sql, (statement = await pinned.connection.prepare(sql)));
      const result = await execute(statement, params);
      this.release(pinned);
      return result;
    } catch (error) {
      this.onError(error);
      await this.replace(pinned);
      throw error;
    }
  }

  /** Call it once no query is under way. */
  close(): void {
    this.size = 0;
    for (const { connection } of this.idle.splice(0)) connection.closeSync();
  }

  /** A failed query may have ended its transaction. Another can be had only until the next sync commits. */
  private async replace({ connection }: Pinned): Promise<void> {
    connection.closeSync();
    await this.grow().catch(this.onError);
    if (--this.size === 0) for (const take of this.waiting.splice(0)) take(undefined);
  }

  private async grow(): Promise<void> {
    const connection = await this.instance.connect();
    try {
      // A transaction takes its snapshot at its first read.
      const seen = await connection.runAndReadAll('BEGIN TRANSACTION READ ONLY; SELECT version FROM sync.replica');
      if (Number(seen.value(0, 0)) !== this.version) throw new Error('The replica has moved on');
    } catch (error) {
      connection.closeSync();
      throw error;
    }
    this.size++;
    this.release({
      connection,
      statements: new LRUCache({ max: STATEMENTS_KEPT, dispose: (old) => old.destroySync() }),
    });
  }

  private release(pinned: Pinned): void {
    const take = this.waiting.shift();
    if (take) take(pinned);
    else this.idle.push(pinned);
  }
}
