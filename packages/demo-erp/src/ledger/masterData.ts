import type { Database } from 'better-sqlite3';

import type { Role } from '@msd/domain';

import type { Company } from '../company';

const SECURITY_CLASSES: Record<Role, string> = { salesperson: 'SLS', manager: 'MGR', management: 'EXE' };

export function writeMasterData(db: Database, { branches, salespeople, users, customers, parts }: Company): void {
  const insert = <T>(target: string, items: T[], valuesOf: (item: T, index: number) => unknown[]) => {
    const rows = items.map(valuesOf);
    const statement = db.prepare(`INSERT INTO ${target} VALUES (${rows[0]?.map(() => '?').join()})`);
    for (const row of rows) statement.run(row);
  };
  const operators = users.map((user, index) => ({ ...user, code: `U${String(index + 1).padStart(3, '0')}` }));

  db.exec("INSERT INTO sy_company VALUES ('Lakeshore Metals', '11.4', 'Y')");
  insert('sy_warehouse', branches, ({ id, name }) => [id, name]);
  insert('ar_salesperson', salespeople, ({ id, name, home }) => [id, name, home.id]);
  insert('sy_operator', operators, (user) => [
    user.code,
    user.username,
    user.name,
    SECURITY_CLASSES[user.role],
    'id' in user ? user.id : null,
    `${user.username}@lakeshore-metals.example`,
  ]);
  insert(
    'sy_operator_whse',
    operators.flatMap(({ code, branches: covered }) => covered.map(({ id }) => [code, id])),
    (pair) => pair,
  );
  insert(
    'ar_customer (cust_no, cust_name, whse, slsp_no, city, phone, terms_days)',
    customers,
    ({ id, name, branch, salesperson, city, phone, termsDays }) => [
      id,
      name,
      branch.id,
      salesperson?.id ?? null,
      city,
      phone,
      termsDays,
    ],
  );
  insert('in_item', parts, ({ id, family, grade, size, lbPerUom }) => [
    id,
    family.description,
    family.group,
    family.form,
    grade,
    size,
    family.shape.uom,
    lbPerUom,
  ]);
}
