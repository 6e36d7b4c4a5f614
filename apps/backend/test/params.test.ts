import { RECORD_KINDS } from '@msd/domain';

import { startTestServer, type TestServer } from './harness';
import { minutesOn, note, NOW, SMALL_COMPANY, target } from './smallCompany';

const line = (number: number, status: string) => ({
  order_no: 'O1',
  line: number,
  customer_id: 'C1',
  qty: 1,
  status,
  value: 10,
});

let server: TestServer;
let owen: ReturnType<TestServer['as']>;

beforeAll(async () => {
  const erp = {
    ...SMALL_COMPANY,
    order_lines: [line(1, 'Open'), line(2, 'ReadyToShip'), line(10, 'Open')],
    invoices: [{ invoice_no: 'I1', customer_id: 'C1', invoice_date: '2024-01-01', open_amount: 5 }],
  };
  server = await startTestServer({ erp, now: NOW });
  owen = server.as('owen');
});
afterAll(() => server.close());

const bodyOf = async (address: string) => (await owen.get(address)).body;

it.each(['/dashboards/scoreboard', '/customers', '/schedule', ...RECORD_KINDS.map((kind) => `/${kind}`)])(
  'takes an empty parameter of %s for an absent one',
  async (path) => {
    const { status, body } = await owen.get(`${path}?branch=&period=&from=&to=&q=&limit=&offset=%20&sort=`);
    expect([status, body]).toEqual([200, await bodyOf(path)]);
  },
);

it('takes a period together with its own dates, and names them when others are sent', async () => {
  const path = '/dashboards/scoreboard?period=qtd';
  expect(await bodyOf(`${path}&from=2025-01-01&to=2025-03-18`)).toEqual(await bodyOf(path));
  expect((await bodyOf(`${path}&to=2025-03-31`)).error.message).toContain('2025-01-01 to 2025-03-18');
});

it('matches a choice in any case and spacing, and lists the choices otherwise', async () => {
  expect((await bodyOf('/orders?status=ready%20to%20ship')).rows).toMatchObject([{ line: 2 }]);
  expect((await bodyOf('/ar?bucket=90+')).rows).toMatchObject([{ id: 'CHI' }]);
  expect((await bodyOf('/orders?status=lost')).error.message).toMatch(/"status" must be one of \[Open, InProcess/);
});

it('names a repeated parameter', async () => {
  expect((await bodyOf('/ar?branch=CHI&branch=HOU')).error.message).toBe('"branch" is given more than once');
});

it('pages and sorts the lists that otherwise come whole', async () => {
  for (const [month, amount] of Object.entries({ '2025-01': 900, '2025-02': 10_000, '2025-03': 50 })) {
    await owen.put(`/targets/${month}`, target(amount, 0, { month }));
  }
  expect(await bodyOf('/targets?sort=-amount&limit=1&offset=1')).toMatchObject({
    rows: [{ amount: 900 }],
    rowCount: 3,
  });
  expect(await bodyOf('/salespeople?sort=-name&limit=1')).toMatchObject({ rows: [{ id: 'S2' }], rowCount: 2 });
  expect(await bodyOf('/orders/O1?sort=-line&offset=2')).toMatchObject({ rows: [{ line: 1 }], rowCount: 3 });
});

it('gives one record to its owner alone', async () => {
  const { record } = (await owen.put('/prefs/owen', { ownerId: 'owen', defaultBranchId: '' })).body;
  expect(await bodyOf('/prefs/owen')).toEqual({ ...record, defaultBranchId: null });
  expect((await server.as('mia').get('/prefs/owen')).status).toBe(404);
});

it.each([
  ['', 1],
  ['2025-03-18T17:02:00+02:00', 2],
])('deletes with updatedAt=%s as written', async (updatedAt, minutes) => {
  server.setNow(minutesOn(1));
  await owen.put(`/notes/${minutes}`, note('text'));
  const { body } = await owen.delete(`/notes/${minutes}?updatedAt=${updatedAt}`);
  expect(body).toEqual({ outcome: 'applied', record: null, updatedAt: minutesOn(minutes) });
});
