import { OPERATIONS_ROUTES } from './operationsRoutes';
import type { ReadRoutes } from './readRoute';
import { SALES_ROUTES } from './salesRoutes';

export const READ_ROUTES: ReadRoutes = { ...SALES_ROUTES, ...OPERATIONS_ROUTES };
