import { screen } from '@testing-library/react-native';

import { openSection, pass, renderApp, tap } from './renderApp';

/** Mia has sales of 1,000 saved on the device. The server has 1,250 by now. */
async function withSavedFigures() {
  const app = await renderApp({ user: 'mia' });
  await pass(2000);
  expect(screen.getByText(/^Saved for offline at/)).toBeTruthy();
  app.backend.company.customers[0]!.sales = 1250;
  return app;
}

test('Acceptance check 10: Offline view', async () => {
  const { backend, networkChanged } = await withSavedFigures();
  backend.link.trouble = { fail: 'network' };
  await networkChanged();
  await openSection('Daily Snapshot');
  expect(screen.getByText(/^Offline — data as of 10:42\sAM/)).toBeTruthy();
  expect(screen.getAllByText('$1,000')).not.toEqual([]);

  backend.link.trouble = null;
  await networkChanged();
  await pass(100);
  expect(screen.queryByText(/^Offline/)).toBeNull();
  expect(screen.getAllByText('$1,250')).not.toEqual([]);
});

test('Acceptance check 11: Gateway timeout', async () => {
  const { backend } = await withSavedFigures();
  backend.link.trouble = { delaySeconds: 20 };
  await openSection('Sales Analysis');
  await pass(14_000);
  expect(screen.queryByText('Server slow — retry')).toBeNull();
  await pass(1500);
  expect(screen.getByText('Server slow — retry')).toBeTruthy();
  expect(screen.getAllByText('$1,000')).not.toEqual([]);

  backend.link.trouble = null;
  await tap('Retry');
  await pass(100);
  expect(screen.queryByText('Server slow — retry')).toBeNull();
  expect(screen.getAllByText('$1,250')).not.toEqual([]);
});

test('figures from an earlier day show their date, and an ERP outage its last good read', async () => {
  const { backend, networkChanged } = await withSavedFigures();
  backend.link.trouble = { fail: 'network' };
  jest.setSystemTime(new Date('2025-03-19T15:00:00Z'));
  await openSection('Daily Snapshot');
  expect(screen.getByText(/^Offline — data as of Mar 18, 10:42\sAM/)).toBeTruthy();
  expect(screen.queryAllByText(/^Today/)).toEqual([]);

  backend.link.trouble = null;
  backend.company.stale = true;
  await networkChanged();
  await pass(100);
  expect(screen.getByText(/^ERP unreachable — data as of/)).toBeTruthy();
});
