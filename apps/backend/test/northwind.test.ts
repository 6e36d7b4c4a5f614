import fs from 'node:fs';
import path from 'node:path';

import { PASSWORD, startTestServer, temporaryFolder, type TestServer } from './harness';
import { runProgram, whileServing } from './program';

const ROOT = path.resolve(__dirname, '../../..');
const DATABASE = path.resolve(ROOT, process.env.NORTHWIND_DB ?? '../shared/northwind/northwind.sqlite');
const ERP = { MSD_ERP_URL: `sqlite:${DATABASE}`, MSD_MAPPING_DIR: path.join(ROOT, 'examples/northwind') };

const year = (number: number) => ({ period: 'custom' as const, from: `${number}-01-01`, to: `${number}-12-31` });
const inCents = (amount: number) => amount.toLocaleString('en-US', { style: 'currency', currency: 'USD' });
const salesByName = (rows: { name: string; sales: number }[]) =>
  Object.fromEntries(rows.map(({ name, sales }) => [name, inCents(sales)]));

const isPresent = fs.existsSync(DATABASE);
const title = isPresent ? 'Northwind' : 'Northwind (skipped: set NORTHWIND_DB to a SQLite copy of the database)';

(isPresent ? describe : describe.skip)(title, () => {
  let server: TestServer;
  let cwd: string;
  beforeAll(async () => {
    cwd = temporaryFolder();
    server = await startTestServer({ erp: {}, env: ERP });
  });
  afterAll(async () => {
    await server.close();
    fs.rmSync(cwd, { recursive: true });
  });

  it('shows the published figures on the Scoreboard of `serve`', async () => {
    const env = { ...ERP, MSD_SERVER_ID: 'northwind', MSD_TIME_ZONE: 'America/Los_Angeles' };
    const passwordSet = await runProgram(['user', 'set-password', 'fuller'], { cwd, env, input: PASSWORD });
    expect(passwordSet).toMatchObject({ status: 0 });

    await whileServing('serve', { cwd, env }, async (request) => {
      const body = { serverId: 'northwind', username: 'fuller', password: PASSWORD };
      const { token } = (await request('POST', '/auth/sign-in', { body })).body;
      const scoreboard = async (number: number) =>
        (await request('GET', '/dashboards/scoreboard', { token, query: { by: 'salesperson', ...year(number) } })).body;

      const boards = await Promise.all([1996, 1997, 1998].map(scoreboard));
      expect(boards.map(({ total }) => inCents(total.sales))).toEqual(['$208,083.97', '$617,085.20', '$440,623.87']);
      expect(salesByName(boards[1].rows.slice(0, 4))).toEqual({
        'Margaret Peacock': '$128,809.79',
        'Janet Leverling': '$108,026.16',
        'Nancy Davolio': '$93,148.08',
        'Andrew Fuller': '$70,444.14',
      });
    });
  });

  it('shows the published sales of Seafood, and the unshipped orders as open', async () => {
    const fuller = server.as('fuller');
    const { rows } = await fuller.read('salesAnalysis', { by: 'productGroup', ...year(1997) });
    expect(salesByName(rows).Seafood).toBe('$66,959.22');
    expect(inCents((await fuller.read('home')).orders!.openValue)).toBe('$25,937.43');
  });

  it('gives a salesperson their own row, and the manager the London office', async () => {
    const board = async (username: string) =>
      salesByName((await server.as(username).read('scoreboard', year(1997))).rows);
    expect(await board('peacock')).toEqual({ 'Margaret Peacock': '$128,809.79' });
    expect(Object.keys(await board('buchanan')).sort()).toEqual([
      'Anne Dodsworth',
      'Michael Suyama',
      'Robert King',
      'Steven Buchanan',
    ]);
  });

  it('reports what Northwind lacks as not connected', async () => {
    const { missing, receivables, schedule } = await server.as('fuller').read('home', year(1997));
    expect(missing).toEqual(expect.arrayContaining(['cost', 'weight', 'invoices', 'schedule_jobs']));
    expect({ receivables, schedule }).toEqual({ receivables: null, schedule: null });
  });
});
