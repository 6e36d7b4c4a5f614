import { SLIPPING_DAYS, SLIPPING_SHARE } from '@msd/domain';

export const SLIPPING_RULE = `Bought at least ${100 - 100 * SLIPPING_SHARE}% less in the last ${SLIPPING_DAYS} days than in the ${SLIPPING_DAYS} before, whoever sold`;
