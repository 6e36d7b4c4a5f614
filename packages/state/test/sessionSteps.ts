import { useSignOut } from '../src';

import { type Device, perform, setUpWorld } from './device';

export const world = setUpWorld();

export const relaunch = (device: Device) => perform(() => device.launch());
export const signOut = async (device: Device) => perform((await world.show(device, useSignOut)).now);

export async function leaveFor(device: Device, ms: number) {
  await perform(() => device.store.setForeground(false));
  jest.setSystemTime(Date.now() + ms);
  await perform(() => device.store.setForeground(true));
}
