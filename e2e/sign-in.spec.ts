import { SMALL_COMPANY } from '../apps/backend/test/smallCompany';

import { expect, expectAccessible, openSection, signIn, test } from './support';

test.use({ backend: { erp: SMALL_COMPANY } });

test('Acceptance check 2: Forgot-password link', async ({ page, server }) => {
  const link = page.getByText('Forgot password');
  async function openSignIn() {
    await page.goto(server.url);
    await page.getByLabel('Server ID').fill(server.serverId);
    await expect(page.getByText('Lakeside Metals')).toBeVisible();
  }
  await openSignIn();
  await expect(link).toBeVisible();

  server.erp.replace({ company: [{ name: 'Lakeside Metals', erp_version: '9', supports_password_reset: false }] });
  await server.sync();
  await openSignIn();
  await expect(link).toBeHidden();
});

test('the reset form needs a username, and its request reaches the server', async ({ page, server }) => {
  await page.goto(server.url);
  await page.getByLabel('Server ID').fill(' TEST ');
  await page.getByRole('link', { name: 'Forgot password' }).click();
  await page.getByRole('button', { name: 'Send reset request' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter your username.');
  await expectAccessible(page);

  await page.getByLabel('Username').fill(' Mia ');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  const requests = await server.backend.store.db.selectFrom('reset_requests').select('user_id').execute();
  expect(requests).toEqual([{ user_id: expect.stringContaining('mia') }]);

  await page.getByRole('button', { name: 'Back to sign in' }).click();
  await expect(page.getByLabel('Server ID')).toHaveValue(' TEST ');
});

test('five wrong passwords close the form, also after a reload', async ({ page, server }) => {
  await page.goto(server.url);
  await expectAccessible(page);
  await page.getByLabel('Server ID').fill(server.serverId);
  await page.getByLabel('Username').fill('mia');
  await page.getByLabel('Password', { exact: true }).fill('not-the-password');
  for (let attempt = 0; attempt < 5; attempt += 1) {
    const answered = page.waitForResponse('**/auth/sign-in');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await answered;
    await expect(page.getByRole('alert')).toBeVisible();
  }
  await expect(page.getByRole('alert')).toHaveText(/Too many failed attempts\. Try again in [45]:\d\d\./);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('a server address is checked, and a pasted link is cut down to it', async ({ page, server }) => {
  await page.goto(server.url);
  await page.getByRole('button', { name: 'Change the server address' }).click();
  await page.getByLabel('Server address').fill('our server');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('is not a server address');
  await page.getByLabel('Server address').fill(` ${server.url}/app/stock?q=a36 `);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Change the server address' })).toContainText(server.url);
  await expect(page.getByText('/stock')).toBeHidden();
});

test('the demo signs in each role with one tap, and signing out leads back to Home', async ({ page, demo }) => {
  await page.goto(demo.url);
  for (const role of ['Salesperson', 'Manager', 'Management']) {
    await page.getByRole('button', { name: `${role}:` }).click();
    await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
    await expect(page.getByTestId('side-list').getByText(role, { exact: true })).toBeVisible();
    await expect(page.getByRole('link', { name: 'Targets' })).toHaveCount(role === 'Salesperson' ? 0 : 1);
    await openSection(page, 'Settings');
    await page.getByRole('button', { name: 'Sign out' }).click();
  }
});

test('the lock hides the screen and its dialog, and gives both back as they were', async ({ page, server }) => {
  const setVisibility = (state: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await page.clock.install();
  await signIn(page, server, 'mia', 'customers/C1');
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Half a thought');

  await setVisibility('hidden');
  await page.clock.fastForward('31:00');
  await setVisibility('visible');
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
  expect(await page.locator('body').innerText()).not.toMatch(/Prairie|Half a thought|\$/);
  await expect(page.getByRole('link')).toHaveCount(0);
  await expectAccessible(page);

  await page.getByLabel('Password', { exact: true }).fill(server.password);
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Half a thought');
  await expect(page).toHaveURL(/customers\/C1$/);

  await setVisibility('hidden');
  await page.clock.fastForward('31:00');
  await setVisibility('visible');
  await page.goto(`${server.url}/app/scoreboard`);
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
  await expect(page.getByText('Scoreboard')).toHaveCount(0);
});
