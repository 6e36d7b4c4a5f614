import { startTestServer } from '../harness';
import { NOW, SMALL_COMPANY } from '../smallCompany';

const [PRAIRIE, GULF] = SMALL_COMPANY.customers;
const [SALE] = SMALL_COMPANY.sales_facts;
const ERP = { ...SMALL_COMPANY, sales_facts: [SALE, { ...SALE, customer_id: 'C2', sales: 300 }] };

let server;
beforeAll(async () => (server = await startTestServer({ erp: ERP, now: NOW })));
afterAll(() => server.close());

async function seenBySam(customers) {
  server.erp.replace({ ...ERP, customers });
  await server.sync();
  const namesAndSales = async (name, params) =>
    (await server.as('sam').read(name, params)).rows.map((row) => [row.name, row.sales]);
  return {
    analysis: await namesAndSales('salesAnalysis', { by: 'customer' }),
    search: await namesAndSales('customers', { q: 'a' }),
  };
}

test('names follow a swap of accounts and a renaming, though no sale changes', async () => {
  expect(await seenBySam([PRAIRIE, GULF])).toEqual({
    analysis: [
      ['Prairie Fabrication', 1000],
      ['Other accounts', 300],
    ],
    search: [['Prairie Fabrication', 1000]],
  });
  const swapped = [
    { ...PRAIRIE, salesperson_id: 'S2' },
    { ...GULF, salesperson_id: 'S1' },
  ];
  expect(await seenBySam(swapped)).toEqual({
    analysis: [
      ['Other accounts', 1000],
      ['Gulf Tank', 300],
    ],
    search: [['Gulf Tank', 300]],
  });
  expect(await seenBySam([{ ...swapped[1], name: 'Bay Steel' }])).toEqual({
    analysis: [
      ['Unassigned', 1000],
      ['Bay Steel', 300],
    ],
    search: [['Bay Steel', 300]],
  });
});
