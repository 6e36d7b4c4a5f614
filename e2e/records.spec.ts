import type { Page } from '@playwright/test';

import { NOW, SMALL_COMPANY, target } from '../apps/backend/test/smallCompany';

import { expect, expectAccessible, openSection, signIn, test } from './support';

test.use({ backend: { erp: SMALL_COMPANY, now: NOW } });

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function writeNote(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await press(page, 'Save');
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeHidden();
}

async function fillTarget(page: Page, month: string, amount: string) {
  await press(page, 'New target');
  await page.getByRole('button', { name: 'Salesperson: Choose a salesperson' }).click();
  await page.getByRole('menuitem', { name: 'Sam Lee' }).click();
  await page.getByLabel('Month', { exact: true }).fill(month);
  await page.getByLabel('Amount').fill(amount);
  await press(page, 'Save');
}

const expectSent = (page: Page) => expect(page.getByTestId('sync-state')).toContainText('Up to date');

test('Acceptance check 8: Note lifecycle', async ({ page, server, newDevice }) => {
  const second = await newDevice();
  await signIn(page, server, 'sam', 'customers/C1');
  await signIn(second, server, 'sam', 'favorites');
  async function expectOnBoth(texts: RegExp[]) {
    await expect(page.getByTestId('note')).toHaveText(texts);
    await expectSent(page);
    await second.getByTestId('sync-state').click();
    await expect(second.getByTestId('note')).toHaveText(texts);
  }
  await expect(page.getByText('No notes yet')).toBeVisible();

  await press(page, 'Add note');
  await writeNote(page, 'Wants <b>plate</b> by Friday');
  await expectOnBoth([/Wants <b>plate<\/b> by Friday/]);
  await expect(second.getByTestId('note')).toContainText('Prairie Fabrication');

  await press(page, 'Edit note');
  await writeNote(page, 'Wants plate by Monday');
  await expectOnBoth([/Wants plate by Monday/]);

  await press(page, 'Delete note');
  await press(page, 'Delete');
  await expectOnBoth([]);
  await expect(page.getByText('No notes yet')).toBeVisible();
  await expect(second.getByText('No notes yet')).toBeVisible();
});

test('Acceptance check 9: Duplicate target', async ({ page, server }) => {
  const stored = async () => (await server.as('mia').get('/targets')).body.rows;
  await server.as('mia').put('/targets/first', target(4000));
  await signIn(page, server, 'mia', 'targets');
  await expect(page.getByTestId('target')).toHaveText([/Sam Lee\$4,000\.00/]);

  await fillTarget(page, '2025-03', '$5,000');
  await expect(page.getByText('Sam Lee already has a target of $4,000.00 for March 2025.')).toBeVisible();
  expect(await stored()).toMatchObject([{ amount: 4000 }]);
  await press(page, 'Replace');

  await expect(page.getByTestId('target')).toHaveText([/Sam Lee\$5,000\.00/]);
  await expect.poll(stored).toMatchObject([{ scopeId: 'S1', month: '2025-03', amount: 5000 }]);
  await openSection(page, 'Scoreboard');
  await expect(page.getByRole('main').getByText('20.0%')).toBeVisible();
});

test('a target is checked beside its fields, in the locale of the device', async ({ server, newDevice }) => {
  const page = await newDevice({ locale: 'de-DE' });
  await signIn(page, server, 'mia', 'targets');
  await fillTarget(page, '2023-02', '0');
  await expect(page.getByRole('alert')).toHaveText([
    'A target can go back at most 24 months.',
    'A target must be greater than 0.',
  ]);
  await expectAccessible(page);

  await page.getByLabel('Month', { exact: true }).fill('2023-03');
  await page.getByLabel('Amount').fill('50.000');
  await press(page, 'Save');
  await expect(page.getByTestId('target')).toContainText('50.000,00');
  await press(page, 'Edit target for Sam Lee');
  await page.getByLabel('Amount').fill('12,34');
  await press(page, 'Save');
  const stored = async () => (await server.as('mia').get('/targets')).body.rows;
  await expect.poll(stored).toMatchObject([{ month: '2023-03', amount: 12.34 }]);

  await press(page, 'Delete target for Sam Lee');
  await press(page, 'Delete');
  await expect.poll(stored).toEqual([]);
});

test('a note is neither empty nor too long, and typed text is not lost without a question', async ({
  page,
  server,
}) => {
  await signIn(page, server, 'sam', 'favorites');
  await press(page, 'Add note');
  await page.getByRole('button', { name: 'Prairie Fabrication' }).click();
  const field = page.getByRole('textbox', { name: 'Note' });
  await field.fill('  ');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('A note cannot be empty.');
  await field.fill('x'.repeat(2001));
  await expect(page.getByRole('alert')).toHaveText('A note can have at most 2,000 characters.');

  await field.fill('Call back');
  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(field).toHaveValue('Call back');
  await press(page, 'Save');
  await expect(page.getByTestId('note')).toContainText('Call back');
  await expectAccessible(page);
});

test('an edit that lost a conflict is shown with its text, and can be kept', async ({ page, server, context }) => {
  await signIn(page, server, 'sam', 'customers/C1');
  await press(page, 'Add note');
  await writeNote(page, 'First');
  await expectSent(page);
  await context.setOffline(true);
  await press(page, 'Edit note');
  await writeNote(page, 'Written in the warehouse');
  await expect(page.getByTestId('sync-state')).toContainText('Offline · 1 edit waiting');

  const [{ id }] = (await server.as('sam').get('/notes')).body.rows;
  await server.as('sam').delete(`/notes/${id}`, { updatedAt: '2025-03-18T15:04:50.000Z' });
  await context.setOffline(false);
  const dialog = page.getByRole('dialog', { name: 'An edit was not saved' });
  await expect(dialog).toContainText('Written in the warehouse');
  await press(page, 'Later');
  await press(page, 'Review');
  await press(page, 'Keep as a new note');
  await expect(dialog).toBeHidden();
  await expect(page.getByTestId('note')).toHaveText([/Written in the warehouse/]);
});

test('a favorite is listed by its name, opens its customer, and can be removed', async ({ page, server }) => {
  await signIn(page, server, 'sam', 'customers/C1');
  await press(page, 'Favorite');
  await openSection(page, 'Favorites & Notes');
  await page.getByTestId('favorite').getByRole('link', { name: 'Prairie Fabrication' }).click();
  await expect(page.getByRole('button', { name: 'Favorite', pressed: true })).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Favorite');
  await expect(page.getByText('No favorite customers yet')).toBeVisible();
});

test('the default branch and period follow the user to another device', async ({ page, server, newDevice }) => {
  await signIn(page, server, 'owen', 'settings');
  await expect(page.getByRole('switch')).toBeDisabled();
  await expect(page.getByText('not available in a browser')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Default branch' }).click();
  await page.getByRole('menuitem', { name: 'Houston' }).click();
  await page.getByRole('button', { name: 'Default period' }).click();
  await page.getByRole('menuitem', { name: 'Year to date' }).click();
  await press(page, 'Clear cached data');
  await expect(page.getByRole('alert')).toHaveText('Cached data cleared');
  await expectSent(page);

  const second = await newDevice();
  await signIn(second, server, 'owen');
  await expect(second.getByRole('button', { name: 'Branch: Houston' })).toBeVisible();
  await expect(second.getByTestId('subtitle')).toContainText('Jan 1 – Mar 18');
});
