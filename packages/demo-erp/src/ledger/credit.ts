import type { Database } from 'better-sqlite3';

import { dateOf, type Day } from '../calendar';
import type { Company } from '../company';
import { Random, Stream } from '../random';

const HOLD_AFTER_DAYS_LATE = 60;
const LIMITS = [5, 10, 15, 25, 40, 50, 75, 100, 150, 200, 250, 300, 400, 500, 750, 1000, 1500, 2500].map(
  (thousands) => thousands * 1000,
);

const ITEMS = 'FROM ar_open_item WHERE cust_no = ar_customer.cust_no';

/** Sets balances from the open items, and holds accounts that are far over their limit or far behind. */
export function reviewCredit(db: Database, today: Day, customerIds: Iterable<string>): void {
  const review = db.prepare(
    `UPDATE ar_customer SET (balance, hold_flag) = (
       SELECT round(total(open_amt), 2),
         iif(total(open_amt) > 1.25 * credit_limit
           OR total(open_amt) FILTER (WHERE due_date < ?) > max(2500, 0.25 * total(open_amt)), 'Y', 'N')
       ${ITEMS})
     WHERE cust_no = ?`,
  );
  for (const id of customerIds) review.run(dateOf(today - HOLD_AFTER_DAYS_LATE), id);
}

/** Most limits leave room above what the account owes and usually buys. A few are too tight, and a few were never set. */
export function setCreditLimits(db: Database, { seed, scale }: Company): void {
  const random = new Random(seed, Stream.Credit);
  const setLimit = db.prepare('UPDATE ar_customer SET credit_limit = ? WHERE cust_no = ?');
  const accounts = db.prepare<[], { id: string; owed: number; bought: number }>(
    `SELECT cust_no AS id, (SELECT total(open_amt) ${ITEMS}) AS owed, coalesce(bought, 0) AS bought
     FROM ar_customer LEFT JOIN (
       SELECT cust_no, total(ext_amt) AS bought FROM so_header JOIN so_line USING (order_no) GROUP BY 1
     ) USING (cust_no) ORDER BY 1`,
  );
  for (const { id, owed, bought } of accounts.all()) {
    const need = Math.max(owed * 1.3, (bought / scale.archiveAfterDays) * 90) * random.between(1, 1.5);
    const tight = random.chance(0.06) ? LIMITS.findLast((limit) => limit < owed) : undefined;
    const roomy = LIMITS.find((limit) => limit >= need) ?? Math.ceil(need / 1e6) * 1e6;
    setLimit.run(random.chance(0.015) ? null : (tight ?? roomy), id);
  }
}
