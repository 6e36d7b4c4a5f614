import Sqlite from 'better-sqlite3';

import { momentOf } from './calendar';
import { makeCompany } from './company';
import { advance } from './ledger/advance';
import { readState } from './ledger/state';
import { willCallOrder } from './plan/orders';

export interface TradingOptions {
  erpPath: string;
  timeZone: string;
  /** How often the ERP is brought up to the clock. */
  intervalMs?: number;
  now?: () => Date;
  /** Told of a round that failed, as on a full disk. Nothing of it is kept, and the next round makes up for it. */
  onError?: (error: unknown) => void;
}

/**
 * Keeps the ERP trading until the returned function is called. Real orders come too seldom to watch, so small counter
 * sales are added: often at first, then ever more rarely, so that a demo left running keeps believable totals.
 */
export function startTrading(options: TradingOptions): () => void {
  const { erpPath, timeZone, intervalMs = 10_000, now = () => new Date(), onError = console.error } = options;
  const db = new Sqlite(erpPath, { fileMustExist: true });
  const company = makeCompany(readState(db));
  let roundsToNextSale = 0;
  let sales = 0;

  const timer = setInterval(() => {
    try {
      const moment = momentOf(now(), timeZone);
      const isSaleDue = roundsToNextSale === 0;
      advance(db, company, moment, isSaleDue ? willCallOrder(company, moment) : undefined);
      roundsToNextSale = isSaleDue ? 1 + Math.floor((sales += 1) / 8) : roundsToNextSale - 1;
    } catch (error) {
      onError(error);
    }
  }, intervalMs).unref();

  return () => {
    clearInterval(timer);
    db.close();
  };
}
