import { type ErpFeature, OPTIONAL_ENTITIES } from '@msd/domain';

import type { EntityState } from './state';
import type { EntityName, Queryable } from './types';

const COLUMNS: [ErpFeature, EntityName, string][] = [
  ['cost', 'sales_facts', 'cost'],
  ['weight', 'sales_facts', 'weight_lb'],
  ['stock_weight', 'stock_items', 'lb_per_uom'],
  ['parts_sold', 'sales_facts', 'part_id'],
];

const FACT_TYPES: [ErpFeature, string][] = [
  ['bookings', 'booking'],
  ['shipments', 'shipment'],
];

const any = (entity: EntityName, condition = 'true'): string =>
  `EXISTS (SELECT 1 FROM erp.${entity} WHERE ${condition} LIMIT 1)`;

export async function findMissing(database: Queryable, states: Map<EntityName, EntityState>): Promise<ErpFeature[]> {
  const tests = [
    ...COLUMNS.map(([feature, entity, column]) =>
      states.get(entity)?.fields.includes(column)
        ? `${any(entity)} AND NOT ${any(entity, `${column} IS NOT NULL`)} AS ${feature}`
        : `true AS ${feature}`,
    ),
    ...FACT_TYPES.map(([feature, type]) => `NOT ${any('sales_facts', `type = '${type}'`)} AS ${feature}`),
  ];
  const [lacks = {}] = await database.query<Record<string, boolean>>(`SELECT ${tests.join()}`);
  return [
    ...OPTIONAL_ENTITIES.filter((entity) => !states.has(entity)),
    ...(Object.keys(lacks).filter((feature) => lacks[feature]) as ErpFeature[]),
  ];
}
