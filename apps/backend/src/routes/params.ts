import Joi from 'joi';

import { isIsoDate, MAX_PAGE_SIZE, MAX_SEARCH_LENGTH, type PeriodFilter, PERIODS, rangeProblem } from '@msd/domain';

const MAX_ID_LENGTH = 500;
const MAX_OFFSET = 100_000_000;

/** An empty value counts as an absent one, as in `?branch=&period=`. */
const text = Joi.string().trim().empty('');

export const idParam = text.max(MAX_ID_LENGTH);
export const searchParam = text.max(MAX_SEARCH_LENGTH);
export const flagParam = Joi.boolean().truthy('1').falsy('0').empty('');

export const dateParam = text.custom((value: string, { message }) =>
  isIsoDate(value) ? value : message({ custom: '{{#label}} must be a real date, written as YYYY-MM-DD' }),
);

export const choiceParam = (choices: readonly string[]): Joi.StringSchema => text.valid(...choices).insensitive();

export const pageParams = (sortKeys: readonly string[]): Joi.SchemaMap => ({
  limit: Joi.number().integer().min(1).max(MAX_PAGE_SIZE).empty(''),
  offset: Joi.number().integer().min(0).max(MAX_OFFSET).empty(''),
  sort: choiceParam(sortKeys.flatMap((key) => [key, `-${key}`])),
});

/** Dates without a period mean a custom one. Beside any other period they are a mistake, so they are refused. */
function checkPeriod(params: PeriodFilter, { message }: Joi.CustomHelpers): PeriodFilter | Joi.ErrorReport {
  const hasDates = params.from !== undefined || params.to !== undefined;
  const period = params.period ?? (hasDates ? 'custom' : undefined);
  if (period !== 'custom') return hasDates ? message({ custom: '"from" and "to" go with period=custom only' }) : params;
  const problem = rangeProblem(params);
  return problem ? message({ custom: '{{#problem}}' }, { problem }) : { ...params, period };
}

/** Every read takes the top bar's filters, and those that are as of now ignore the period. */
export const readParams = (own: Joi.SchemaMap = {}): Joi.ObjectSchema =>
  Joi.object({ branch: idParam, period: choiceParam(PERIODS), from: dateParam, to: dateParam, ...own }).custom(
    checkPeriod,
  );
