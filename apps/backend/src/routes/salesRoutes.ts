import {
  AGING_BUCKETS,
  ANALYSIS_SORTS,
  COMPARISONS,
  CUSTOMER_FLAGS,
  CUSTOMER_SORTS,
  INVOICE_SORTS,
  RECEIVABLES_GROUPINGS,
  RECEIVABLES_SORTS,
  SALES_DIMENSIONS,
  SALES_LINE_SORTS,
  type SalesReads,
  SCOREBOARD_GROUPINGS,
  SCOREBOARD_SORTS,
} from '@msd/domain';

import { customer360 } from '../services/sales/customer360';
import { customerList } from '../services/sales/customerList';
import { dailySnapshot } from '../services/sales/dailySnapshot';
import { home } from '../services/sales/home';
import { openInvoices } from '../services/sales/openInvoices';
import { receivables } from '../services/sales/receivables';
import { salesAnalysis } from '../services/sales/salesAnalysis';
import { salesLines } from '../services/sales/salesLines';
import { salespeople, salesperson360 } from '../services/sales/salesperson360';
import { scoreboard } from '../services/sales/scoreboard';

import { choiceParam, flagParam, idParam, pageParams, readParams, searchParam } from './params';
import type { ReadRoutes } from './readRoute';
import { pageOfWhole } from './wholeList';

const NARROWING = { inBranch: idParam, customer: idParam, productGroup: idParam, salesperson: idParam };

export const SALES_ROUTES: ReadRoutes<keyof SalesReads> = {
  home: { serve: home, params: readParams() },
  scoreboard: {
    serve: scoreboard,
    params: readParams({ by: choiceParam(SCOREBOARD_GROUPINGS), ...pageParams(SCOREBOARD_SORTS) }),
  },
  dailySnapshot: { serve: dailySnapshot, params: readParams() },
  salesAnalysis: {
    serve: salesAnalysis,
    params: readParams({
      by: choiceParam(SALES_DIMENSIONS),
      compare: choiceParam(COMPARISONS),
      ...NARROWING,
      ...pageParams(ANALYSIS_SORTS),
    }),
  },
  salesLines: { serve: salesLines, params: readParams({ ...NARROWING, ...pageParams(SALES_LINE_SORTS) }) },
  salesperson360: { serve: salesperson360, params: readParams({ id: idParam }) },
  salespeople: {
    serve: async (reader, params) => pageOfWhole((await salespeople(reader)).rows, params),
    params: readParams(pageParams(['id', 'name'])),
  },
  customers: {
    serve: customerList,
    params: readParams({ q: searchParam, only: choiceParam(CUSTOMER_FLAGS), ...pageParams(CUSTOMER_SORTS) }),
  },
  customer: { serve: customer360, params: readParams({ id: idParam.required() }) },
  receivables: {
    serve: receivables,
    params: readParams({
      by: choiceParam(RECEIVABLES_GROUPINGS),
      inBranch: idParam,
      bucket: choiceParam(AGING_BUCKETS.map(({ id }) => id)),
      overLimit: flagParam,
      ...pageParams(RECEIVABLES_SORTS),
    }),
  },
  invoices: {
    serve: openInvoices,
    params: readParams({ customerId: idParam.required(), ...pageParams(INVOICE_SORTS) }),
  },
};
