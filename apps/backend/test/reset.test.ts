import request from 'supertest';

import { startTestServer, type TestServer } from './harness';
import { startMailbox } from './mailbox';
import { minutesOn, NOW, SMALL_COMPANY } from './smallCompany';

const PUBLIC_URL = 'https://sales.example.com';
const NEW_PASSWORD = 'a new & long one';
const MARKUP_USER = { ...SMALL_COMPANY.users[0], username: '<b>al', erp_user_code: 'AL' };

let server: TestServer;
let mailbox: Awaited<ReturnType<typeof startMailbox>>;
beforeEach(async () => {
  mailbox = await startMailbox();
  const env = { MSD_SMTP_URL: mailbox.url, MSD_MAIL_FROM: 'it@example.com', MSD_PUBLIC_URL: `${PUBLIC_URL}/` };
  const erp = { ...SMALL_COMPANY, users: [...SMALL_COMPANY.users, MARKUP_USER] };
  server = await startTestServer({ erp, now: NOW, env });
});
afterEach(async () => {
  await server.close();
  await mailbox.close();
});

async function askFor(username: string) {
  const { status, body } = await request(server.url)
    .post('/auth/reset')
    .set('Host', 'elsewhere.example')
    .send({ username, serverId: 'ignored' });
  await server.backend.mailer?.whenSent();
  return { status, body };
}

const lastLink = () => /https:\S+/.exec(mailbox.mails.at(-1)!.text)![0].replace(PUBLIC_URL, '');
const submit = (link: string, password: string, repeated = password) =>
  request(server.url).post(link).type('form').send({ password, repeated });

it('mails a link that sets the password once, and ends the sessions and the lockout', async () => {
  const token = await server.as('sam').token();
  for (let attempt = 0; attempt < 5; attempt++) await server.signIn('sam', 'wrong');
  await askFor(' SAM ');
  expect(mailbox.mails).toEqual([{ to: ['sam@example.com'], text: expect.stringContaining(`${PUBLIC_URL}/reset?`) }]);

  const link = lastLink();
  await request(server.url).get(link).expect(200, /<form/).expect('Content-Type', /html/);
  await submit(link, NEW_PASSWORD).expect(200, /Password changed/);
  await submit(link, 'another password').expect(410);
  expect((await server.request('GET', '/session', { token })).status).toBe(401);
  expect((await server.signIn('sam')).status).toBe(401);
  expect((await server.signIn('sam', NEW_PASSWORD)).status).toBe(200);
});

it('answers alike for an unknown user, and mails nothing', async () => {
  const unknown = await askFor('nobody');
  expect(mailbox.mails).toEqual([]);
  expect(unknown).toEqual(await askFor('sam'));
});

it('takes one request per user in 5 minutes, and the newest link replaces the last', async () => {
  await Promise.all([askFor('sam'), askFor('sam'), askFor('sam')]);
  expect(mailbox.mails).toHaveLength(1);
  const first = lastLink();
  server.setNow(minutesOn(5));
  await askFor('sam');
  await request(server.url).get(first).expect(410);
  await request(server.url).get(lastLink()).expect(200);
});

it('keeps a link good for 30 minutes', async () => {
  await askFor('sam');
  server.setNow(minutesOn(29));
  await request(server.url).get(lastLink()).expect(200);
  server.setNow(minutesOn(30));
  await submit(lastLink(), NEW_PASSWORD).expect(410);
});

it('explains a bad password and keeps the link good for exactly one more use', async () => {
  await askFor('sam');
  await submit(lastLink(), 'short').expect(400, /at least 8/);
  await submit(lastLink(), 'x'.repeat(73)).expect(400, /at most 72/);
  await submit(lastLink(), NEW_PASSWORD, 'something else').expect(400, /differ/);
  const racing = await Promise.all([submit(lastLink(), NEW_PASSWORD), submit(lastLink(), 'another password')]);
  expect(racing.map(({ status }) => status).sort()).toEqual([200, 410]);
});

it('does not let a link set the password of the next holder of the username', async () => {
  await askFor('sam');
  server.erp.run("UPDATE msd_users SET erp_user_code = 'NEW' WHERE username = 'sam'");
  await server.sync();
  await submit(lastLink(), NEW_PASSWORD).expect(410);
});

it('shows a username as text', async () => {
  await askFor(MARKUP_USER.username);
  const { text } = await request(server.url).get(lastLink()).expect(200);
  expect(text).toContain('&#60;b&#62;al');
  expect(text).not.toContain('<b>');
});

it('is refused when the ERP does not support it', async () => {
  server.erp.run('UPDATE msd_company SET supports_password_reset = 0');
  await server.sync();
  expect(await askFor('sam')).toMatchObject({ status: 403, body: { error: { code: 'reset_unsupported' } } });
  expect(mailbox.mails).toEqual([]);
});
