import type { Page } from '@playwright/test';

import { NOW, SMALL_COMPANY } from '../apps/backend/test/smallCompany';

import { expect, expectAccessible, openSection, signIn, test } from './support';

const ODD_IDS = ['007', 'A/B 12', '50%', '%2F', 'a?b=c#d&e+f', 'Müller.2', '__proto__'];
const customers = ODD_IDS.map((id, index) => ({ id, name: `Odd ${index}`, branch_id: 'CHI', salesperson_id: 'S1' }));

test.use({ backend: { erp: { ...SMALL_COMPANY, customers: [...SMALL_COMPANY.customers, ...customers] }, now: NOW } });

const expectTitle = (page: Page, title: string) => expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

/** The tab's title changes once the navigator has caught up with the browser's history. */
async function expectArrival(page: Page, title: string) {
  await expectTitle(page, title);
  await expect(page).toHaveTitle(`${title} · Metal Sales`);
}

for (const viewport of [
  { width: 1180, height: 820 },
  { width: 390, height: 844 },
]) {
  test(`the browser's back and forward buttons retrace the way at ${viewport.width} points`, async ({
    page,
    server,
  }) => {
    await page.setViewportSize(viewport);
    await signIn(page, server, 'mia');
    const way = ['Scoreboard', 'Daily Snapshot', 'Settings'];
    for (const title of way) await openSection(page, title);
    await expectAccessible(page);

    for (const title of ['Daily Snapshot', 'Scoreboard', 'Home']) {
      await page.goBack();
      await expectArrival(page, title);
    }
    for (const title of way) {
      await page.goForward();
      await expectArrival(page, title);
    }
    await page.reload();
    await expectTitle(page, 'Settings');
    await page.goBack();
    await expectTitle(page, 'Daily Snapshot');
  });
}

test('a search survives a reload, and a visit to one of its results', async ({ page, server }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await signIn(page, server, 'mia', 'customers');
  const search = page.getByRole('main').getByRole('searchbox');
  await search.fill('prairie fab');
  await expect(page).toHaveURL(/customers\?q=prairie%20fab$/);
  await page.reload();
  await page.getByRole('button', { name: 'Open Prairie Fabrication' }).click();
  await expectTitle(page, 'Prairie Fabrication');
  await page.goBack();
  await expect(search).toHaveValue('prairie fab');
  await search.clear();
  await expect(page).toHaveURL(/customers$/);
});

test('any id opens from the list and from its link', async ({ page, server }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await signIn(page, server, 'mia', 'customers');
  for (const { name } of customers) {
    await page.getByRole('button', { name: `Open ${name}` }).click();
    await expectTitle(page, name);
    await page.reload();
    await expectTitle(page, name);
    await press(page, 'Back');
    await expectTitle(page, 'Customer 360');
  }
});

test('a link that names nothing opens Home, and one outside the scope is refused', async ({ page, server }) => {
  await signIn(page, server, 'sam', 'no/such/page');
  await expectTitle(page, 'Home');
  await page.goto(`${server.url}/app/scoreboard?by=nonsense&sort=a&sort=b`);
  await expect(page.getByRole('main').getByText('Sam Lee').first()).toBeVisible();
  for (const link of ['customers/C2', 'targets']) {
    await page.goto(`${server.url}/app/${link}`);
    await expect(page.getByText("You don't have access to this data.")).toBeVisible();
  }
});

test('the filters apply across dashboards, and a custom range is checked', async ({ page, server }) => {
  const subtitle = page.getByTestId('subtitle');
  await signIn(page, server, 'owen', 'scoreboard');
  await page.getByRole('button', { name: 'Branch: All branches' }).click();
  await page.getByRole('menuitem', { name: 'Houston' }).click();
  await expect(page.getByTestId('side-list').getByRole('link', { name: 'Scoreboard' })).toContainText('$700');

  await press(page, 'Custom');
  await press(page, 'Last month');
  await expect(subtitle).toContainText('Feb 1 – 28');
  await press(page, 'Custom');
  await page.getByLabel('From', { exact: true }).fill('2025-03-11');
  await press(page, 'Apply');
  await expect(page.getByRole('alert')).toHaveText('The start date is after the end date.');
  await page.getByLabel('To', { exact: true }).fill('2025-03-12');
  await press(page, 'Apply');
  await openSection(page, 'Home');
  await expect(subtitle).toContainText('Mar 11 – 12');

  await openSection(page, 'Stock Inquiry');
  await expect(subtitle).toContainText('As of now');
  await expect(page.getByText('Not connected to your ERP')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Period' })).toBeHidden();
});
