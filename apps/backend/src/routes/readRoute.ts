import type Joi from 'joi';

import type { ReadName, ReadParams, Reads } from '@msd/domain';

import type { ScopedReader } from '../scope/types';

/** One read of ERP figures. Its service gets a scoped reader and nothing else, so it can't go around the scope. */
export interface ReadRoute<Name extends ReadName> {
  /** Checks the path and query parameters, merged. */
  params: Joi.ObjectSchema;
  serve(reader: ScopedReader, params: ReadParams<Name>): Promise<Reads[Name]['answer']>;
}

export type ReadRoutes<Names extends ReadName = ReadName> = { [Name in Names]: ReadRoute<Name> };
