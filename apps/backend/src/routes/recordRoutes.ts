import Joi from 'joi';

import { RECORD_KINDS, type RecordKind, type RecordTypes } from '@msd/domain';

import { badRequest, HttpError } from '../errors';
import { instant, RECORD_BODIES, recordId } from '../records/bodies';
import { deleteRecord, listRecords, putRecord } from '../records/service';

import { flagParam, pageParams } from './params';
import { paramsOf, type Route, validate } from './route';
import { pageOfWhole } from './wholeList';

const SORTS: { [Kind in RecordKind]: (keyof RecordTypes[Kind])[] } = {
  notes: ['updatedAt', 'createdAt', 'customerId'],
  targets: ['updatedAt', 'month', 'scopeId', 'amount'],
  favorites: ['updatedAt', 'createdAt', 'kind', 'refId'],
  prefs: ['updatedAt'],
};

const DELETE_PARAMS = Joi.object({ id: recordId, updatedAt: instant });

function routesOf(kind: RecordKind): Route[] {
  const listParams = Joi.object({ markers: flagParam, ...pageParams(SORTS[kind]) });
  return [
    {
      method: 'get',
      path: `/${kind}`,
      async handle(ctx, backend, { scope }) {
        const params = validate(listParams, paramsOf(ctx));
        const { rows, markers } = await listRecords(backend, await scope(), kind);
        return { ...pageOfWhole(rows, params), ...(params.markers && { markers }) };
      },
    },
    {
      method: 'get',
      path: `/${kind}/:id`,
      async handle(ctx, backend, { scope }) {
        const record = (await listRecords(backend, await scope(), kind)).rows.find(({ id }) => id === ctx.params.id);
        if (!record) throw new HttpError(404, 'not_found', `None of your ${kind} has that id.`);
        return record;
      },
    },
    {
      method: 'put',
      path: `/${kind}/:id`,
      async handle(ctx, backend, { scope }) {
        const body = validate(RECORD_BODIES[kind], { id: ctx.params.id, ...(ctx.request.body as object) });
        if (body.id !== ctx.params.id) throw badRequest('"id" in the body must be the id in the path');
        return putRecord(backend, await scope(), kind, body);
      },
    },
    {
      method: 'delete',
      path: `/${kind}/:id`,
      handle: async (ctx, backend, { scope }) =>
        deleteRecord(backend, await scope(), kind, validate(DELETE_PARAMS, paramsOf(ctx))),
    },
  ];
}

export const RECORD_ROUTES: Route[] = RECORD_KINDS.flatMap(routesOf);
