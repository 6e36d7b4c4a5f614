import type { ErpStatus } from './common';
import { OPERATIONS_READ_PATHS, type OperationsReads } from './operationsReads';
import { SALES_READ_PATHS, type SalesReads } from './salesReads';

export type { OperationsReads, SalesReads };

/** Every read of ERP figures. The server, the client and the fake are all typed by this one table. */
export type Reads = SalesReads & OperationsReads;
export type ReadName = keyof Reads;
export type ReadParams<Name extends ReadName> = Reads[Name]['params'];
export type ReadAnswer<Name extends ReadName> = Reads[Name]['answer'] & ErpStatus;
export type ReadRequest = { [Name in ReadName]: { name: Name; params: ReadParams<Name> } }[ReadName];

/** A `:name` takes the parameter of that name; the others go in the query string. */
export const READ_PATHS: Record<ReadName, string> = { ...SALES_READ_PATHS, ...OPERATIONS_READ_PATHS };
