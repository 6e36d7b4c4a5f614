import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils';

import type { PasswordProof } from '../context';
import type { PasswordHasher, Platform } from '../platform';

const SALT_BYTES = 16;
const ROUNDS = 50;
const ITERATIONS_PER_ROUND = 400;
const NATIVE_ITERATIONS = 600_000;

/** Hermes has no JIT and no WebCrypto, so PBKDF2 runs in short chained rounds, and the screen draws between them. */
const portableHasher: PasswordHasher = {
  id: `pbkdf2-sha256-${ROUNDS}x${ITERATIONS_PER_ROUND}`,
  async hash(password, salt) {
    let hash = salt;
    for (let round = 0; round < ROUNDS; round += 1) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      hash = pbkdf2(sha256, password, hash, { c: ITERATIONS_PER_ROUND, dkLen: 32 });
    }
    return hash;
  },
};

export const webCryptoHasher = (subtle: SubtleCrypto): PasswordHasher => ({
  id: `pbkdf2-sha256-${NATIVE_ITERATIONS}`,
  async hash(password, salt) {
    const key = await subtle.importKey('raw', new Uint8Array(utf8ToBytes(password)), 'PBKDF2', false, ['deriveBits']);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: new Uint8Array(salt), iterations: NATIVE_ITERATIONS };
    return new Uint8Array(await subtle.deriveBits(algorithm, key, 256));
  },
});

const hasherOf = (platform: Platform): PasswordHasher => platform.passwordHasher ?? portableHasher;

const hashWith = async (platform: Platform, password: string, salt: Uint8Array): Promise<string> =>
  bytesToHex(await hasherOf(platform).hash(password.normalize('NFC'), salt));

export async function makeProof(platform: Platform, password: string): Promise<PasswordProof> {
  const salt = platform.randomBytes(SALT_BYTES);
  return { hasherId: hasherOf(platform).id, salt: bytesToHex(salt), hash: await hashWith(platform, password, salt) };
}

export const canCheck = (platform: Platform, proof: PasswordProof | null): proof is PasswordProof =>
  proof?.hasherId === hasherOf(platform).id;

export const matchesProof = async (platform: Platform, proof: PasswordProof, password: string): Promise<boolean> =>
  (await hashWith(platform, password, hexToBytes(proof.salt))) === proof.hash;
