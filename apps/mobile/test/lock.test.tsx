import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { BackHandler, Platform } from 'react-native';

import { FAKE_PASSWORD } from '@msd/api/fake';

import { openSection, pass, renderApp, signIn, tap, type } from './renderApp';

const sensor = jest.mocked(LocalAuthentication);
const TOGGLE = 'Unlock with face or fingerprint';
const RETRY = 'Use face or fingerprint';

const title = (name: string) => screen.queryByRole('heading', { name });
const cancelPrompts = () =>
  sensor.authenticateAsync.mockReset().mockResolvedValue({ success: false, error: 'user_cancel' });

async function unlock(password = FAKE_PASSWORD) {
  await type('Password', password);
  await tap('Unlock');
  await pass(500);
}

async function withBiometrics() {
  const app = await renderApp({ user: 'mia' });
  await openSection('Settings');
  fireEvent(screen.getByLabelText(TOGGLE), 'valueChange', true);
  await pass(100);
  return app;
}

test('Acceptance check 3: Biometric unlock', async () => {
  const app = await withBiometrics();
  cancelPrompts();
  await app.relaunch();
  await tap(RETRY);
  await tap(RETRY);

  expect(sensor.authenticateAsync).toHaveBeenCalledTimes(3);
  expect(screen.getByLabelText('Password')).toBeVisible();
  expect(screen.queryByText(RETRY)).toBeNull();
  await app.relaunch();
  expect(sensor.authenticateAsync).toHaveBeenCalledTimes(3);

  await unlock();
  expect(title('Home')).toBeVisible();
});

test('a face or fingerprint unlocks at launch with no second sign-in, and the passcode is not offered', async () => {
  const app = await withBiometrics();
  await app.relaunch();
  expect(title('Home')).toBeVisible();
  expect(app.backend.link.calls.filter(({ method }) => method === 'signIn')).toHaveLength(1);
  expect(sensor.authenticateAsync).toHaveBeenLastCalledWith(expect.objectContaining({ disableDeviceFallback: true }));
});

test('the token is in secure storage alone', async () => {
  const { backend } = await renderApp({ user: 'mia' });
  const [token] = backend.sessions.keys();
  expect(JSON.stringify(jest.mocked(SecureStore.setItemAsync).mock.calls)).toContain(token);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test('a password form shows when secure storage throws', async () => {
  const app = await withBiometrics();
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('The key was invalidated'));
  await app.relaunch();
  expect(screen.getByLabelText('Password')).toBeVisible();
});

test('without biometrics a relaunch asks for the password, which works with no connection', async () => {
  const app = await renderApp({ user: 'mia' });
  await pass(1000);
  app.backend.link.trouble = { fail: 'network' };
  await app.relaunch();
  expect(sensor.authenticateAsync).not.toHaveBeenCalled();
  expect(screen.queryByText(RETRY)).toBeNull();
  await unlock('not-the-password');
  expect(screen.getByText('Wrong password.')).toBeVisible();
  await unlock();
  expect(screen.getByText(/^Offline — data as of/)).toBeVisible();
});

test('30 minutes away lock the app, and unlocking returns to the same screen with its typed text', async () => {
  const app = await renderApp({ user: 'mia' });
  await app.openLink('customers/C1');
  await tap('Add note');
  await type('Note', 'Half a thought');
  await app.leaveFor(29);
  expect(title('Locked')).toBeNull();

  await app.leaveFor(30);
  expect(title('Locked')).toBeVisible();
  expect(screen.queryByText(/Prairie Fabrication/)).toBeNull();
  expect(screen.queryByLabelText('Note')).toBeNull();
  expect(screen.getByLabelText('Note', { includeHiddenElements: true })).not.toBeVisible();

  await unlock();
  expect(screen.getByDisplayValue('Half a thought')).toBeVisible();
  await tap('Save');
  expect(title('Prairie Fabrication')).toBeVisible();
  expect(screen.getByText('Half a thought')).toBeVisible();
});

test('neither the back button nor a link gets past the lock, and nothing is fetched behind it', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
  const app = await renderApp({ user: 'mia' });
  await openSection('Scoreboard');
  await app.leaveFor(31);
  if (Platform.OS === 'android') {
    await app.pressBack();
    expect(exit).toHaveBeenCalledTimes(1);
  }
  await unlock();
  expect(title('Scoreboard')).toBeVisible();

  await app.leaveFor(31);
  const callsBefore = app.backend.link.calls.length;
  await app.openLink('customers/C1');
  await pass(120_000);
  expect(screen.getAllByRole('heading')).toEqual([title('Locked')]);
  expect(app.backend.link.calls).toHaveLength(callsBefore);
});

test('an expired session leads to Sign In, whatever the sensor would say', async () => {
  const app = await withBiometrics();
  await app.leaveFor(8 * 24 * 60);
  expect(title('Sign in')).toBeVisible();
});

test('a note being typed when the session ends comes back to its author, and to nobody else', async () => {
  const app = await renderApp({ user: 'mia' });
  await app.openLink('customers/C1');
  await tap('Add note');
  await type('Note', 'Half a thought');
  app.backend.sessions.clear();
  await pass(61_000);
  await signIn('sam');
  expect(title('Home')).toBeVisible();
  expect(screen.queryByLabelText('Note', { includeHiddenElements: true })).toBeNull();

  await openSection('Settings');
  await tap('Sign out');
  await signIn('mia');
  expect(screen.getByDisplayValue('Half a thought')).toBeVisible();
});

test.each([
  ['not enrolled', true, [1], /No face or fingerprint is set up/],
  ['denied', false, [2], /Allow it in the device settings/],
  ['missing', false, [], /no face or fingerprint sensor/],
])('the toggle is disabled with a reason when biometrics are %s', async (_state, hasHardware, types, reason) => {
  await renderApp({ user: 'mia' });
  sensor.hasHardwareAsync.mockResolvedValue(hasHardware);
  sensor.isEnrolledAsync.mockResolvedValue(false);
  sensor.supportedAuthenticationTypesAsync.mockResolvedValue(types);
  await openSection('Settings');
  expect(screen.getByText(reason)).toBeVisible();
  const { disabled, enabled } = screen.getByLabelText(TOGGLE).props;
  expect(Platform.OS === 'ios' ? disabled : !enabled).toBe(true);
});

test('signing out with an unsent edit asks first', async () => {
  const app = await renderApp({ user: 'mia' });
  await app.openLink('customers/C1');
  await pass(100);
  app.backend.link.trouble = { fail: 'network' };
  await tap('Favorite');
  await openSection('Settings');
  await tap('Sign out');
  expect(screen.getByText(/You have 1 unsent edit\./)).toBeVisible();
  await tap('Stay signed in');
  expect(title('Settings')).toBeVisible();
});
