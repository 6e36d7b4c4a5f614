import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { afterTest, createErp, eventually, fact, mappingWith, openReplica, scratchFolder } from '../erp/fixture';

import { connectTo, SERVER_URLS } from './databases';
import { startMariaDb, startPostgres } from './servers';

const MANY = 30_000;
/** Past the fingerprints, and well before the last of MANY rows. */
const MID_READ_BYTES = 700_000;

/** Passes bytes to and from a test server. After `interrupt`, it holds back the answer in mid-read and calls back. */
async function relayTo(url: string) {
  const target = new URL(url);
  const sockets = new Set<Socket>();
  let allowance = Infinity;
  let onMidRead: (far: Socket) => unknown = () => {};
  const relay = createServer((near) => {
    const far = connect(Number(target.port), target.hostname);
    for (const socket of [near, far]) {
      sockets.add(socket);
      socket.on('error', () => {}).on('close', () => [near, far].forEach((end) => end.destroy()));
    }
    let isHeld = false;
    near.pipe(far);
    far.on('data', (bytes) => {
      if (isHeld) return;
      if ((allowance -= bytes.length) > 0) return void near.write(bytes);
      [isHeld, allowance] = [true, Infinity];
      onMidRead(far);
    });
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  const cut = () => sockets.forEach((socket) => socket.destroy());
  afterTest(() => [relay.close(), cut()]);
  return {
    url: Object.assign(new URL(url), { port: (relay.address() as AddressInfo).port }).href,
    cut,
    interrupt: (action: typeof onMidRead) => void ([allowance, onMidRead] = [MID_READ_BYTES, action]),
  };
}

const SERVERS = [
  { engine: 'postgres', start: startPostgres, lock: ['BEGIN', 'LOCK TABLE msd_customers'] },
  { engine: 'mysql', start: startMariaDb, lock: ['LOCK TABLES msd_customers WRITE'] },
] as const;

for (const { engine, start, lock } of SERVERS) {
  (SERVER_URLS[engine] ? describe : describe.skip)(`when ${engine} misbehaves (npm run test:db)`, () => {
    /** A replica of 100 in sales, and an ERP that has since sold MANY more. */
    async function behindTheErp(options = '', serverUrl?: string) {
      const erp = await createErp(engine, {}, serverUrl);
      const relay = await relayTo(erp.url);
      const replica = await openReplica(relay.url + options);
      await erp.insert('sales_facts', Array(MANY).fill(fact({ sales: 1 })));
      const expectAfterSync = async (sales: number, stale: boolean) => {
        await replica.syncNow('recent');
        expect([await replica.sales(), (await replica.status()).stale]).toEqual([sales, stale]);
      };
      return { erp, relay, replica, expectAfterSync };
    }

    it('serves the last good figures while it is stopped in mid-sync, and catches up after', async () => {
      const server = await start();
      afterTest(server.stop);
      const { relay, expectAfterSync } = await behindTheErp('', server.url);
      let crashed;
      relay.interrupt(() => (crashed = server.crash()));
      await expectAfterSync(100, true);
      await crashed;
      await expectAfterSync(100, true);
      await server.restart();
      await expectAfterSync(100 + MANY, false);
    });

    it('takes nothing from a read that is cut off', async () => {
      const { relay, expectAfterSync } = await behindTheErp();
      relay.interrupt(relay.cut);
      await expectAfterSync(100, true);
      await expectAfterSync(100 + MANY, false);
    });

    it('gives up on a read that falls silent', async () => {
      const { relay, replica, expectAfterSync } = await behindTheErp('?timeout=5');
      relay.interrupt((far) => far.pause());
      await expectAfterSync(100, true);
      expect(replica.log.at(-1)).toContain('no answer within 5 s');
      await expectAfterSync(100 + MANY, false);
    });

    it('closes without waiting for a silent read', async () => {
      const { relay, replica } = await behindTheErp();
      await new Promise((resolve) => [relay.interrupt(() => resolve(undefined)), replica.syncNow()]);
      await expect(replica.close()).resolves.toBeUndefined();
    });

    it('reconnects unnoticed after losing an idle connection', async () => {
      const { relay, replica } = await behindTheErp();
      relay.cut();
      await eventually(async () => expect(await replica.syncNow().then(replica.sales)).toBe(100 + MANY));
    });

    it('holds back only the entity whose table is locked', async () => {
      const { erp, replica, expectAfterSync } = await behindTheErp('?timeout=5');
      const locker = await connectTo(erp.url);
      afterTest(locker.close);
      for (const statement of lock) await locker.run(statement);
      await expectAfterSync(100 + MANY, true);
      expect(replica.log.join()).toContain('ERP fault in customers');
    });

    it('cannot be made to write by a mapping', async () => {
      const erp = await createErp(engine);
      await erp.run('CREATE SEQUENCE counter');
      const next = engine === 'postgres' ? "nextval('counter')" : 'nextval(counter)';
      const mappingDir = mappingWith({
        'company.sql': `SELECT ${next} AS name, 1 erp_version, 0 supports_password_reset`,
      });
      expect((await openReplica(erp.url, { mappingDir })).log.join()).toMatch(/company: .*read.only transaction/i);
    });

    it('refuses a certificate that it does not trust, unless told otherwise', async () => {
      const folder = scratchFolder();
      const [key, cert] = [`${folder}/key.pem`, `${folder}/cert.pem`];
      const subject = ['-subj', '/CN=localhost', '-addext', 'subjectAltName=DNS:localhost'];
      spawnSync('openssl', ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-keyout', key, '-out', cert, ...subject]);
      const server = await start({ tls: { key, cert } });
      afterTest(server.stop);
      const { url } = await createErp(engine, {}, server.url);
      const byName = url.replace('127.0.0.1', 'localhost');
      const connects = async (address: string) => (await openReplica(address)).reader.ready;

      expect((await openReplica(`${byName}?sslmode=verify-full`)).log[0]).toMatch(/certificate.*sslrootcert/);
      expect(await connects(`${byName}?sslrootcert=${cert}`)).toBe(true);
      expect(await connects(`${url}?sslmode=require`)).toBe(true);
    });
  });
}
