import Joi from 'joi';

import { RECORD_KINDS, type RecordKind } from '@msd/domain';

import { badRequest } from '../errors';
import { instant, RECORD_BODIES, recordId } from '../records/bodies';
import { deleteRecord, listRecords, putRecord } from '../records/service';

import { flagParam } from './params';
import { type Route, validate } from './route';

const LIST_PARAMS = Joi.object({ markers: flagParam });
const DELETE_PARAMS = Joi.object({ id: recordId, updatedAt: instant });

const routesOf = (kind: RecordKind): Route[] => [
  {
    method: 'get',
    path: `/${kind}`,
    async handle(ctx, backend, { scope }) {
      const withMarkers = validate(LIST_PARAMS, { ...ctx.query }).markers;
      const { rows, markers } = await listRecords(backend, await scope(), kind);
      return { rows, rowCount: rows.length, ...(withMarkers && { markers }) };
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
      deleteRecord(backend, await scope(), kind, validate(DELETE_PARAMS, { ...ctx.query, id: ctx.params.id })),
  },
];

export const RECORD_ROUTES: Route[] = RECORD_KINDS.flatMap(routesOf);
