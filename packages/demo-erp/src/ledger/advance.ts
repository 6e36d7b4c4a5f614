import type { Database } from 'better-sqlite3';

import { dayOf, MINUTE, type Moment } from '../calendar';
import type { Company } from '../company';
import { planDay } from '../plan/orders';
import type { Order } from '../plan/types';

import { reviewCredit } from './credit';
import { openOrderBook } from './orderBook';
import { nextOrderNo, readState, writeState } from './state';
import { openWarehouse } from './warehouse';

/** Moves the clock on, no further than into the next day. Gives the moment reached. */
function step(db: Database, company: Company, until: Moment, walkIn?: Order): Moment {
  const state = readState(db);
  const since = state.clock;
  if (until <= since) return since;
  const now = Math.min(until, dayOf(since) + 2 - MINUTE);
  const today = dayOf(now);
  const isNewDay = today > dayOf(since);
  const orderBook = openOrderBook(db, company);
  const warehouse = openWarehouse(db, company, today, Math.round((now / MINUTE) * 60));

  const entered = [...(isNewDay ? planDay(company, today) : []), ...(walkIn && now === until ? [walkIn] : [])];
  for (const order of entered) order.no = nextOrderNo(state);
  if (isNewDay) {
    warehouse.receivePurchases();
    orderBook.enterQuotes(today);
  }

  const orders = [...orderBook.takeDue(now), ...entered];
  for (const order of orders) {
    const { branchId } = order;
    const moves = orderBook.post(order, since, now).filter(({ type }) => type !== 'IN' && type !== 'CM');
    for (const { type, line, qty } of moves) {
      const bin = { partId: line.partId, branchId };
      if (type === 'SH') warehouse.ship(bin, qty);
      warehouse.review(bin);
    }
  }

  if (isNewDay) orderBook.archive(today);
  // A new day can put any account far enough behind for a hold.
  const accounts = isNewDay ? company.customers.map(({ id }) => id) : orders.map(({ customerId }) => customerId);
  reviewCredit(db, today, new Set(accounts));
  writeState(db, { ...state, clock: now });
  return now;
}

/**
 * Trades up to `until`, when `walkIn` is booked too. Each step is one transaction, so a reader always finds the tables
 * in agreement. A clock that was set back changes nothing.
 */
export function advance(db: Database, company: Company, until: Moment, walkIn?: Order): void {
  const takeStep = db.transaction(() => step(db, company, until, walkIn));
  for (let reached = -Infinity; reached < until;) reached = takeStep.immediate();
}
