import type { Session } from '@msd/domain';

/**
 * Whom a password, a session or a private record belongs to. An ERP may hand a leaver's username, or their user code,
 * to somebody new, so it takes both to be the same person.
 */
export type Person = Pick<Session, 'userId' | 'erpUserCode'>;

/** A person as the store writes them. */
export type PersonKey = string;

export const keyOf = ({ userId, erpUserCode }: Person): PersonKey => JSON.stringify([userId, erpUserCode]);

export function personOf(key: PersonKey): Person {
  const [userId, erpUserCode] = JSON.parse(key);
  return { userId, erpUserCode };
}
