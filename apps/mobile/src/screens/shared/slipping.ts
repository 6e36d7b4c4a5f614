import { SLIPPING_DAYS, SLIPPING_SHARE } from '@msd/domain';

export const SLIPPING_RULE = `Last ${SLIPPING_DAYS} days down ${100 - 100 * SLIPPING_SHARE}% or more on the ${SLIPPING_DAYS} before, whoever sold`;
