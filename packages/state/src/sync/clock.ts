import type { Platform } from '../platform';

/**
 * Call it as a request leaves. The server stamps its answer at some moment before that arrives, which bounds the
 * offset of its clock. An offset within those bounds is kept, so a slow answer can't spoil what a quick one found.
 */
export function timeRequest(platform: Platform): (serverTime: number, offset: number) => number {
  const sentAt = platform.now();
  return (serverTime, offset) => Math.max(serverTime - platform.now(), Math.min(offset, serverTime - sentAt));
}
