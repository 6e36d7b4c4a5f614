import fs from 'node:fs';
import path from 'node:path';
import { Writable } from 'node:stream';

import request from 'supertest';
import winston from 'winston';

import { createLogger } from '../src/logger';

import { PASSWORD, startTestServer, temporaryFolder, type TestServer } from './harness';
import { note, NOW, SMALL_COMPANY } from './smallCompany';

const PAGE = '<!doctype html><title>App</title>';
const BUNDLE = '_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const folder = temporaryFolder();
const webDir = path.join(folder, 'web');
let log = '';
let server: TestServer;

const get = (address: string) => request(server.url).get(address);

beforeAll(async () => {
  fs.mkdirSync(path.dirname(path.join(webDir, BUNDLE)), { recursive: true });
  fs.writeFileSync(path.join(webDir, BUNDLE), 'run();'.repeat(1000));
  fs.writeFileSync(path.join(webDir, 'index.html'), PAGE);
  fs.writeFileSync(path.join(folder, 'private.txt'), 'private');
  const stream = new Writable({ write: (line, _encoding, done) => ((log += line), done()) });
  const logger = createLogger('http').clear().add(new winston.transports.Stream({ stream }));
  server = await startTestServer({ erp: SMALL_COMPANY, now: NOW, env: { MSD_WEB_DIR: webDir }, logger });
});
afterAll(async () => {
  await server.close();
  fs.rmSync(folder, { recursive: true });
});

describe('the API', () => {
  it.each([
    ['GET', '/health', 200],
    ['GET', '/notes', 401],
    ['GET', '/nowhere', 404],
    ['DELETE', '/health', 405],
  ])("answers %s %s with %i, the server's time and no caching, to any origin", async (method, address, status) => {
    const reply = await server.request(method, address);
    expect(reply.status).toBe(status);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'x-server-time': NOW,
      'cache-control': 'no-store',
      'content-type': 'application/json; charset=utf-8',
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'x-server-time,retry-after',
    });
    if (status !== 200)
      expect(reply.body).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
  });

  it('allows a browser to send the token from another origin', () =>
    request(server.url)
      .options('/notes/1')
      .set({ Origin: 'http://localhost:8081', 'Access-Control-Request-Method': 'PUT' })
      .set('Access-Control-Request-Headers', 'authorization')
      .expect(204)
      .expect('Access-Control-Allow-Headers', 'authorization'));

  it("dates a read in the company's time zone", async () => {
    server.setNow('2023-12-13T01:00:00Z');
    expect(await server.as('mia').read('scoreboard')).toMatchObject({ today: '2023-12-12', stale: false });
    server.setNow(NOW);
  });

  it('names a bad parameter', async () => {
    const { status, body } = await server.as('mia').get('/dashboards/scoreboard', { period: 'week' });
    expect([status, body.error.message]).toEqual([400, expect.stringContaining('"period"')]);
  });

  it.each([
    ['{"password": secret}', 400],
    ['[]', 400],
    ['null', 400],
    ['', 400],
    [JSON.stringify({ username: 'x'.repeat(65 * 1024) }), 413],
  ])('refuses a bad body without quoting it (%#)', async (body, status) => {
    const reply = await request(server.url).post('/auth/sign-in').type('json').send(body).expect(status);
    expect(reply.body.error.message).not.toContain('secret');
  });

  it('compresses a large answer only for a client that accepts it', async () => {
    await server.as('sam').put('/notes/long', note('ü'.repeat(2000)));
    const token = await server.as('sam').token();
    for (const [accepted, used] of [
      ['gzip', 'gzip'],
      ['identity', undefined],
    ]) {
      const reply = await get('/notes').auth(token, { type: 'bearer' }).set('Accept-Encoding', accepted!);
      expect([reply.headers['content-encoding'], reply.body.rows[0].text]).toEqual([used, 'ü'.repeat(2000)]);
    }
  });

  it('logs requests without tokens, passwords or searches', async () => {
    const { token } = (await server.signIn('mia')).body;
    await server.request('GET', '/customers', { token, query: { q: 'prairie' } });
    await get('/reset?token=reset-token');
    expect(log).toMatch(/GET \/customers 200 \d+ ms/);
    for (const secret of [token, PASSWORD, 'prairie', 'reset-token']) expect(log).not.toContain(secret);
  });

  it('logs the cause of a failure and keeps it from the client', async () => {
    const read = jest.spyOn(server.backend.replica, 'read').mockRejectedValueOnce(new Error('disk on fire'));
    const { status, text } = await get('/health');
    read.mockRestore();
    expect([status, text.includes('fire'), log.includes('disk on fire')]).toEqual([500, false, true]);
  });
});

describe('the web app', () => {
  it.each(['/', '/app'])('is where %s leads', (address) => get(address).expect(302).expect('Location', '/app/'));

  it.each(['', 'customers/C1', 'stock/PL-.250', 'stock/1%2F4', 'stock/50%25', 'stock/%E0', 'stock/.5', 'orders/a.js'])(
    'opens at /app/%s',
    (link) => get(`/app/${link}`).expect(200, PAGE).expect('Content-Type', /html/).expect('Cache-Control', 'no-cache'),
  );

  it('serves a hashed file compressed, to be kept for a year', () =>
    get(`/app/${BUNDLE}`)
      .set('Accept-Encoding', 'gzip')
      .expect(200)
      .expect('Content-Encoding', 'gzip')
      .expect('Cache-Control', 'public, max-age=31536000, immutable'));

  it('answers 404 for a file of an older build', () =>
    get('/app/_expo/static/js/web/old.js').expect(404).expect('Cache-Control', 'no-store'));

  it('serves nothing from outside its folder', () => get('/app/..%2Fprivate.txt').expect(200, PAGE));

  it('leaves the API working when there is no build', async () => {
    fs.rmSync(webDir, { recursive: true });
    await get('/app/').expect(404, /build:web/);
    await get('/health').expect(200);
  });
});

it('finishes a write that is under way when it is told to stop', async () => {
  const stopping = await startTestServer({ erp: SMALL_COMPANY, now: NOW });
  await stopping.as('sam').token();
  const { replica } = stopping.backend;
  const read = replica.read.bind(replica);
  let closed: Promise<void> | undefined;
  jest.spyOn(replica, 'read').mockImplementationOnce((work) => {
    closed = stopping.close();
    return read(work);
  });
  expect((await stopping.as('sam').put('/notes/n', note('last'))).body.outcome).toBe('applied');
  await closed;
  await expect(stopping.request('GET', '/health')).rejects.toThrow();
});
