import * as LocalAuthentication from 'expo-local-authentication';

import type { Biometrics } from '@msd/state';

export const biometrics: Biometrics = {
  async availability() {
    if (await LocalAuthentication.hasHardwareAsync()) {
      return (await LocalAuthentication.isEnrolledAsync()) ? 'available' : 'notEnrolled';
    }
    // Once Face ID is denied, iOS reports no hardware but still names the sensor.
    return (await LocalAuthentication.supportedAuthenticationTypesAsync()).length > 0 ? 'denied' : 'noHardware';
  },
  async prompt() {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage: 'Unlock Metal Sales',
      cancelLabel: 'Use password',
      // The passcode of a shared tablet must not open one person's figures.
      disableDeviceFallback: true,
    });
    return success;
  },
};
