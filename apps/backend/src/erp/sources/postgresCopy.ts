import { Readable } from 'node:stream';

import { type PoolClient, Query } from 'pg';

import type { Batch } from './types';

const BATCH_BYTES = 2 ** 18;

/** What COPY writes after a backslash, but for line breaks, which become spaces. */
const ESCAPES: Record<string, string> = { b: '\b', f: '\f', t: '\t', v: '\v', '\\': '\\' };

const unescaped = (bytes: Buffer): Batch['text'] =>
  bytes.includes('\\') ? String(bytes).replace(/\\r\\n|\\(.)/g, (_, code: string) => ESCAPES[code] ?? ' ') : bytes;

/** Streams a SELECT of one text. Unlike a cursor, COPY gets parallel workers, and its rows need no decoding. */
export function copyLines(client: PoolClient, sql: string): AsyncIterable<Batch> {
  const socket = client.connection.stream;
  const batches = new Readable({ objectMode: true, highWaterMark: 4, read: () => void socket.resume() });
  batches.on('close', () => socket.resume());
  let [bytes, size, rows] = [Buffer.alloc(0), 0, 0];

  function flush(): void {
    const isFull = rows > 0 && !batches.push({ text: unescaped(bytes.subarray(0, size)), rows });
    if (isFull && !batches.destroyed) socket.pause();
    size = rows = 0;
  }

  /** The driver calls it with each row, in a buffer that it will use again. */
  function handleCopyData({ chunk }: { chunk: Buffer }): void {
    if (size + chunk.length > bytes.length) {
      flush();
      bytes = Buffer.allocUnsafe(Math.max(BATCH_BYTES, chunk.length));
    }
    bytes.set(chunk, size);
    size += chunk.length;
    rows++;
  }

  client
    .query(Object.assign(new Query(`COPY (${sql}) TO STDOUT`), { handleCopyData }))
    .on('error', (error) => batches.destroy(error))
    .on('end', () => {
      flush();
      batches.push(null);
    });
  return batches;
}
