import Joi from 'joi';

import {
  AGED_SORTS,
  JOB_SORTS,
  JOB_STATUSES,
  LOT_SORTS,
  ORDER_SORTS,
  ORDER_STATUSES,
  type OperationsReads,
  STOCK_SORTS,
} from '@msd/domain';

import { inventory } from '../services/operations/inventory';
import { partLots } from '../services/operations/lots';
import { orderDetail, orderStatus } from '../services/operations/orders';
import { scheduleInquiry } from '../services/operations/schedule';
import { stockInquiry } from '../services/operations/stock';

import { choiceParam, dateParam, flagParam, idParam, pageParams, readParams, searchParam } from './params';
import type { ReadRoutes } from './readRoute';
import { pageOfWhole } from './wholeList';

export const OPERATIONS_ROUTES: ReadRoutes<keyof OperationsReads> = {
  stock: {
    serve: stockInquiry,
    params: readParams({
      q: searchParam,
      form: idParam,
      grade: idParam,
      availableOnly: flagParam,
      ...pageParams(STOCK_SORTS),
    }),
  },
  lots: { serve: partLots, params: readParams({ partId: idParam.required(), ...pageParams(LOT_SORTS) }) },
  orders: {
    serve: orderStatus,
    params: readParams({
      q: searchParam,
      status: choiceParam(ORDER_STATUSES),
      late: flagParam,
      ...pageParams(ORDER_SORTS),
    }),
  },
  order: {
    async serve(reader, params) {
      const order = await orderDetail(reader, params);
      return { ...order, ...pageOfWhole(order.rows, params) };
    },
    params: readParams({ orderNo: idParam.required(), ...pageParams(['line', 'value']) }),
  },
  schedule: {
    serve: scheduleInquiry,
    params: readParams({
      date: dateParam,
      workCenter: idParam,
      perWorkCenter: Joi.number().integer().min(1),
      status: choiceParam(JOB_STATUSES),
      ...pageParams(JOB_SORTS),
    }),
  },
  inventory: { serve: inventory, params: readParams(pageParams(AGED_SORTS)) },
};
