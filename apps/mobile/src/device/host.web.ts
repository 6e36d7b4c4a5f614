import { webCryptoHasher } from '@msd/state';

import type { Host } from './host.types';

export const host: Host = {
  secureStorage: {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async (key) => sessionStorage.removeItem(key),
  },
  biometrics: { availability: async () => 'browser', prompt: async () => false },
  defaultAddress: process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin,
  staysUnlockedOnReload: true,
  // A page served over plain HTTP has no WebCrypto.
  passwordHasher: isSecureContext ? webCryptoHasher(crypto.subtle) : undefined,
};
