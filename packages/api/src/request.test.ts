import http from 'node:http';
import type { AddressInfo } from 'node:net';

import { SERVER_TIME_HEADER } from '@msd/domain';

import { createHttpApi } from './client';

const OURS = { 'content-type': 'application/json', [SERVER_TIME_HEADER]: '2025-03-18T15:00:00.000Z' };
const HTML = { 'content-type': 'text/html' };

let answer: http.RequestListener;
let address: string;
const server = http.createServer((request, response) => answer(request, response));

beforeAll(async () => {
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

const readHome = (timeoutMs?: number) => createHttpApi({ address, token: 'secret', timeoutMs }).read('home', {});

test.each([
  ["a captive portal's page", 200, HTML, '<html>Accept the terms</html>', { kind: 'portal' }],
  ["a captive portal's JSON", 200, { 'content-type': 'application/json' }, '{"captive":true}', { kind: 'portal' }],
  ["a proxy's 401, which says nothing of the session", 401, HTML, 'Log in', { kind: 'portal', status: 0 }],
  ["a proxy's 403", 403, HTML, 'Blocked', { kind: 'portal', status: 0 }],
  ["a proxy's 502", 502, HTML, 'Bad gateway', { kind: 'unreachable' }],
  ["a proxy's 504", 504, HTML, 'Gateway time-out', { kind: 'timeout' }],
  [
    'a refusal',
    403,
    OURS,
    '{"error":{"code":"forbidden","message":"No."}}',
    { status: 403, code: 'forbidden', message: 'No.' },
  ],
  ['JSON that is cut short', 200, OURS, '{"rows":[', { kind: 'refused', code: 'unreadable' }],
])('tells apart %s', async (_, status, headers, body, expected) => {
  answer = (_request, response) => response.writeHead(status, headers).end(body);
  await expect(readHome()).rejects.toMatchObject(expected);
});

test('a dropped connection is no connection', async () => {
  answer = (request) => request.socket.destroy();
  await expect(readHome()).rejects.toMatchObject({ kind: 'unreachable' });
});

test('an answer that starts and never ends is a time-out', async () => {
  answer = (_request, response) => response.writeHead(200, OURS).write('{');
  await expect(readHome(100)).rejects.toMatchObject({ kind: 'timeout' });
});

test('sends the token, and keeps ids and search words as text', async () => {
  answer = ({ url, headers }, response) => response.writeHead(200, OURS).end(JSON.stringify({ url, headers }));
  const api = createHttpApi({ address, token: 'secret' });
  expect(await api.read('lots', { partId: '1/4 "A" #7?', branch: undefined })).toMatchObject({
    url: '/stock/1%2F4%20%22A%22%20%237%3F/lots',
    headers: { authorization: 'Bearer secret' },
  });
  const { url } = (await api.read('stock', { q: 'a+b & 50% [x]=ü' })) as any;
  expect([...new URL(url, address).searchParams]).toEqual([['q', 'a+b & 50% [x]=ü']]);
});

test.each(['', '.', '..'])('refuses the id %j, which would lead to another address', async (id) => {
  await expect(createHttpApi({ address }).read('customer', { id })).rejects.toThrow('cannot be used as an ID');
});
