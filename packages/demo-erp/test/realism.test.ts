import { scaleFor } from '../src/company/scale';

import { contradictions, type Demo, openDemo } from './support';

const TODAY = '2025-05-21';
const LAST_YEAR = `FROM sales_facts WHERE type = 'invoice' AND date > date('${TODAY}', '-1 year')`;
const OPEN_LINES = "FROM order_lines WHERE status IN ('OPEN', 'IN PROCESS', 'READY TO SHIP')";

let demo: Demo;
beforeAll(() => {
  demo = openDemo(`${TODAY}T21:00:00Z`, { facts: undefined });
});

function expectWithin(value: number, low: number, high: number) {
  expect(value).toBeGreaterThanOrEqual(low);
  expect(value).toBeLessThanOrEqual(high);
}

test('the tables agree', () => expect(contradictions(demo)).toEqual([]));

test.each([
  ['facts', 'count(*) FROM sales_facts', 145_000, 155_000],
  ['days of history', 'count(DISTINCT date) FROM sales_facts', 1095, 1100],
  ['branches', 'count(*) FROM branches', 4, 4],
  ['salespeople with a user', 'count(*) FROM salespeople JOIN users ON salesperson_id = id', 12, 12],
  ['salespeople in two branches', "count(*) FROM users WHERE role = 'salesperson' AND branch_ids LIKE '%,%'", 1, 4],
  ['customer names', 'count(DISTINCT name) FROM customers', 600, 600],
  ['parts', 'count(DISTINCT part_id) FROM stock_items', 1000, 1500],
  ['gross margin %', `100 - 100 * total(cost) / total(sales) ${LAST_YEAR}`, 19, 27],
  [
    'carbon plate $/cwt',
    `100 * total(sales) / total(weight_lb) ${LAST_YEAR} AND product_group = 'Carbon Plate'`,
    60,
    100,
  ],
  ['stainless $/cwt', `100 * total(sales) / total(weight_lb) ${LAST_YEAR} AND product_group LIKE 'Stain%'`, 200, 340],
  ['turns', `total(cost) / (SELECT total(on_hand * unit_cost) FROM stock_items) ${LAST_YEAR}`, 3.5, 6],
  ['days of sales outstanding', `365 * (SELECT total(open_amount) FROM invoices) / total(sales) ${LAST_YEAR}`, 38, 58],
  ['credits, % of sales', `-100 * total(min(sales, 0)) / total(sales) ${LAST_YEAR}`, 0.3, 2],
  ['house accounts, % of sales', `100 * total(sales * (salesperson_id IS NULL)) / total(sales) ${LAST_YEAR}`, 1, 6],
  ['uncosted sales', `count(*) - count(cost) ${LAST_YEAR}`, 2, 40],
  ['late lines, % of open', `100 * avg(promise_date < '${TODAY}') ${OPEN_LINES}`, 2, 20],
  ['partly shipped lines', `total(shipped_qty > 0) ${OPEN_LINES}`, 3, 50],
  ['held jobs', "count(*) FROM schedule_jobs WHERE status = 'Held'", 3, 50],
  ['accounts over their limit', 'count(*) FROM customers WHERE ar_balance > credit_limit', 3, 30],
  ['accounts on hold', 'total(credit_hold) FROM customers', 3, 40],
  ['invoices over 90 days late', `count(*) FROM invoices WHERE due_date < date('${TODAY}', '-90 days')`, 5, 100],
  ['credits and cash with no due date', 'count(*) FROM invoices WHERE due_date IS NULL AND open_amount < 0', 5, 100],
  ['bins short of their orders', 'count(*) FROM stock_items WHERE reserved > on_hand', 3, 60],
  ['aged lots, %', `100 * avg(received_date < date('${TODAY}', '-180 days')) FROM stock_lots`, 5, 25],
  [
    'reassigned accounts',
    'count(DISTINCT id) FROM customers c JOIN sales_facts f ON customer_id = id AND f.salesperson_id <> c.salesperson_id',
    10,
    80,
  ],
  [
    'the largest fifth of customers, % of sales',
    `100 * total(s) / (SELECT total(sales) ${LAST_YEAR})
     FROM (SELECT total(sales) AS s ${LAST_YEAR} GROUP BY customer_id ORDER BY s DESC LIMIT 120)`,
    65,
    88,
  ],
])('%s are as in the trade', (_measure, select, low, high) => expectWithin(demo.value(`SELECT ${select}`), low, high));

// Nominal weights from the trade's tables: plate at 10.21 lb per square foot, sheet at 5.0, and shapes per foot.
test.each([
  ['Hot Rolled Plate', '.250 X 48 X 96', 326.7],
  ['Hot Rolled Sheet', '11 GA X 48 X 96', 160],
  ['Wide Flange Beam', "W8 X 31 X 20'", 620],
  ['Cold Finished Round Bar', '1.500 DIA X 240"', 6.01],
  ['Structural Tube', '4 X 8 X .250 X 240"', 19.02],
  ['Hot Rolled Angle', "2 X 2 X 1/4 X 20'", 63.8],
  ['Aluminum Round Bar', '1.000 DIA X 240"', 0.92],
])('%s %s weighs about %d lb a unit', (description, size, pounds) => {
  const weight = demo.value('SELECT lb_per_uom FROM stock_items WHERE description = ? AND size = ?', description, size);
  expectWithin(weight, pounds * 0.97, pounds * 1.03);
});

test('there is a sign-in for each role, and the manager lacks some branches', () => {
  const profiles = demo.users.map(({ username }) => demo.rows('SELECT * FROM users WHERE username = ?', username)[0]);
  expect(profiles.map(({ role, branch_ids }) => [role, branch_ids.split(',').length])).toEqual([
    ['salesperson', 1],
    ['manager', 2],
    ['management', 4],
  ]);
  expect(profiles).toMatchObject(demo.users);
});

test('targets run from 24 months back to December, near what was sold', () => {
  expect(demo.monthlyTargets).toHaveLength((12 + 4) * 32);
  const achieved = demo.monthlyTargets
    .filter(({ month }) => month >= '2025-01' && month < '2025-05')
    .map(({ scope, scopeId, month, amount }) => {
      const sold = `SELECT total(sales) ${LAST_YEAR} AND date BETWEEN ? AND ? AND ${scope}_id = ?`;
      return demo.value(sold, `${month}-01`, `${month}-31`, scopeId) / amount;
    });
  for (const share of achieved) expectWithin(share, 0.65, 1.4);
  expectWithin(achieved.filter((share) => share >= 1).length / achieved.length, 0.25, 0.75);
});

test.each([
  ['2023-01-01', '2023-01-01T06:00:00Z', 'America/Chicago'],
  ['2027-12-25', '2027-12-24T15:00:30Z', 'Asia/Tokyo'],
  ['2024-02-29', '2024-03-01T10:59:00Z', 'Pacific/Pago_Pago'],
])("the salesperson's %s has bookings, shipments, invoices and a job at %s in %s", (today, now, timeZone) => {
  const erp = openDemo(now, { timeZone });
  const seller = erp.value('SELECT salesperson_id FROM users WHERE username = ?', erp.users[0].username);
  const types = 'SELECT count(DISTINCT type) FROM sales_facts WHERE date = ? AND salesperson_id = ? AND sales > 0';
  expect(erp.value(types, today, seller)).toBe(3);
  expect(erp.value('SELECT max(date) FROM sales_facts')).toBe(today);
  expect(erp.value('SELECT count(*) FROM schedule_jobs WHERE scheduled_date = ?', today)).toBeGreaterThan(0);
});

test('5M facts come with 20,000 customers, 60 salespeople and 500,000 order lines on file', () => {
  const scale = scaleFor(5_000_000);
  expect(scale).toMatchObject({ customers: 20_000, salespeople: 60 });
  expectWithin(scale.linesPerDay * scale.archiveAfterDays, 490_000, 510_000);
});
