// Packs the project, installs it outside the checkout, and runs `demo` and `serve` there as a user would.
// With --git it installs the last commit from this repository's URL instead.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { ROOT, runNpm } from './tools.mjs';

const START_MS = 300_000;
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'metal-sales-package-'));
process.on('exit', () => fs.rmSync(folder, { recursive: true, force: true }));

const command = path.join(folder, 'node_modules/.bin/metal-sales');
const ownEnv = Object.entries(process.env).filter(([name]) => !name.startsWith('MSD_'));
const options = { cwd: folder, env: { ...Object.fromEntries(ownEnv), MSD_PORT: '0', MSD_TIME_ZONE: 'UTC' } };

function pack() {
  runNpm(['pack', '--loglevel=warn', '--pack-destination', folder]);
  return `./${fs.readdirSync(folder)[0]}`;
}

async function whileRunning(name, check) {
  const child = spawn(command, [name], { ...options, stdio: ['ignore', 'pipe', 'inherit'], timeout: START_MS });
  const exited = once(child, 'exit');
  let url;
  for await (const line of createInterface(child.stdout)) {
    url = /ready at (http:\S+)\/app\//i.exec(line)?.[1];
    if (url) break;
  }
  child.stdout.resume();
  try {
    assert.ok(url, `${name} printed no address of the web app`);
    await check(url);
  } finally {
    child.kill('SIGTERM');
    await exited;
  }
  assert.equal(child.exitCode, 0, `${name} did not stop cleanly`);
  console.log(`${name} works`);
}

async function call(address, init) {
  const response = await fetch(address, init);
  assert.equal(response.status, 200, `${address} answered ${response.status}`);
  return response;
}

async function checkWebApp(url) {
  const page = await (await call(`${url}/app/customers/1`)).text();
  const script = await (await call(url + /src="(\/app\/[^"]+\.js)"/.exec(page)[1])).text();
  const fonts = script.match(/\/app\/assets\/[^"]+\.ttf/g);
  for (const font of fonts) await (await call(url + font)).arrayBuffer();
}

async function checkFigures(url, credentials) {
  const { token } = await (
    await call(`${url}/auth/sign-in`, { method: 'POST', body: JSON.stringify(credentials) })
  ).json();
  const headers = { authorization: `Bearer ${token}` };
  const { total } = await (await call(`${url}/dashboards/scoreboard?period=ytd`, { headers })).json();
  assert.ok(Number.isFinite(total.sales));
  assert.ok((await (await call(`${url}/customers`, { headers })).json()).rowCount > 0);
}

const source = process.argv.includes('--git') ? `git+${pathToFileURL(path.resolve(ROOT))}` : pack();
fs.writeFileSync(path.join(folder, 'package.json'), '{}');
runNpm(['install', '--no-audit', '--no-fund', source], { cwd: folder });

let username;
await whileRunning('demo', async (url) => {
  const { signIns } = await (await call(`${url}/demo`)).json();
  assert.equal(signIns.length, 3);
  for (const signIn of signIns) await checkFigures(url, signIn);
  await checkWebApp(url);
  username = signIns[0].username;
});

const demo = '.demo/size-standard';
const settings = ['MSD_SERVER_ID=acme', `MSD_ERP_URL=sqlite:${demo}/erp.sqlite`, `MSD_MAPPING_DIR=${demo}/mapping`];
const password = 'from the package test';
fs.writeFileSync(path.join(folder, '.env'), settings.join('\n'));
execFileSync(command, ['erp', 'check'], options);
execFileSync(command, ['user', 'set-password', username], { ...options, input: password });

await whileRunning('serve', async (url) => {
  assert.deepEqual(await (await call(`${url}/demo`)).json(), { signIns: [] });
  await checkFigures(url, { serverId: 'acme', username, password });
  await checkWebApp(url);
  execFileSync(command, ['backup', 'backup.sqlite'], options);
});
