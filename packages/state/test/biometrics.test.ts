import { useBiometricSetting, useUnlock } from '../src';

import { MINUTE, perform } from './device';
import { leaveFor, relaunch, signOut, world } from './sessionSteps';

describe('biometrics', () => {
  async function enabledOn(username: string) {
    const device = await world.device(username);
    const setting = await world.show(device, useBiometricSetting);
    await perform(() => setting.now.setEnabled(true));
    await setting.close();
    device.biometrics.prompt.mockClear();
    return device;
  }

  test('unlock at launch and after 30 minutes, offline too', async () => {
    const device = await enabledOn('mia');
    device.goOffline();
    await relaunch(device);
    await leaveFor(device, 30 * MINUTE);
    expect([device.phase, device.biometrics.prompt.mock.calls.length]).toEqual(['active', 2]);
  });

  test('a cancel offers another try; after three the offer is gone until the password is given', async () => {
    const device = await enabledOn('mia');
    device.biometrics.prompt.mockResolvedValue(false);
    await relaunch(device);
    const lock = await world.show(device, useUnlock);
    for (let tries = 1; tries < 3; tries += 1) {
      expect(lock.now.biometrics).toBe('offered');
      await perform(() => lock.now.unlockWithBiometrics());
    }
    expect(lock.now.biometrics).toBe('off');
    device.biometrics.prompt.mockResolvedValue(true);
    await relaunch(device);
    expect([device.phase, device.biometrics.prompt.mock.calls.length]).toEqual(['locked', 3]);
    await perform(() => device.unlock());
    await relaunch(device);
    expect(device.phase).toBe('active');
  });

  test("one user's choice holds neither for a colleague on the device nor on their own other devices", async () => {
    const device = await enabledOn('sam');
    const other = await world.device('sam');
    await signOut(device);
    await perform(() => device.signIn('owen'));
    await relaunch(device);
    await relaunch(other);
    expect([device.phase, other.phase]).toEqual(['locked', 'locked']);
  });

  test('without an enrolled finger the toggle says why, and the lock asks for the password', async () => {
    const device = await enabledOn('mia');
    device.biometrics.availability.mockResolvedValue('notEnrolled');
    await relaunch(device);
    const setting = await world.show(device, useBiometricSetting);
    expect(setting.now).toMatchObject({
      enabled: false,
      problem: expect.stringContaining('No face or fingerprint is set up'),
    });
    expect([device.phase, device.biometrics.prompt.mock.calls]).toEqual(['locked', []]);
  });

  test('the toggle stays off if the prompt is cancelled', async () => {
    const device = await world.device('mia');
    device.biometrics.prompt.mockResolvedValue(false);
    const setting = await world.show(device, useBiometricSetting);
    await expect(perform(() => setting.now.setEnabled(true))).rejects.toThrow('was not confirmed');
    expect(setting.now.enabled).toBe(false);
  });
});
