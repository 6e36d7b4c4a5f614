import { createHash, randomBytes } from 'node:crypto';

import bcrypt from 'bcrypt';

const BCRYPT_COST = 11;
export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores whatever follows. */
const MAX_PASSWORD_BYTES = 72;
/** Matches no password, and takes as long to check as a real hash. */
const NO_ACCOUNT_HASH = `${bcrypt.genSaltSync(BCRYPT_COST)}${'.'.repeat(31)}`;

export const newToken = (): string => randomBytes(32).toString('base64url');
export const digest = (text: string): string => createHash('sha256').update(text).digest('hex');

/** Keyboards differ in how they compose an accented letter. */
const canonical = (password: string): string => password.normalize('NFC');
const isTooLong = (password: string): boolean => Buffer.byteLength(canonical(password)) > MAX_PASSWORD_BYTES;

export function passwordProblem(password: string): string | null {
  if ([...password.trim()].length < MIN_PASSWORD_LENGTH) {
    return `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`;
  }
  return isTooLong(password) ? `A password can be at most ${MAX_PASSWORD_BYTES} bytes long.` : null;
}

const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

/** Two at a time: bcrypt shares Node's thread pool with the replica, and a rush of sign-ins must not stall reads. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = Promise.resolve(lanes.shift()).then(work);
  lanes.push(result.catch(() => {}));
  return result;
}

export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => bcrypt.hash(canonical(password), BCRYPT_COST));

export const passwordMatches = async (password: string, hash = NO_ACCOUNT_HASH): Promise<boolean> =>
  (await inTurn(() => bcrypt.compare(canonical(password), hash))) && !isTooLong(password);
