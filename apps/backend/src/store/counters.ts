import { sql } from 'kysely';

import type { Db, Tables } from './schema';

export async function readCounter(db: Db, name: Tables['counters']['name']): Promise<number> {
  const row = await db.selectFrom('counters').select('value').where('name', '=', name).executeTakeFirstOrThrow();
  return row.value;
}

/** Tells every server to load the targets again. */
export async function noteTargetChange(db: Db): Promise<void> {
  await sql`UPDATE counters SET value = value + 1 WHERE name = 'targets'`.execute(db);
}
