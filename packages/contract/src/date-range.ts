import { isCalendarDate, type DateRange } from '@coldchain/domain';
import type Joi from 'joi';

import { stringField } from './fields';

export const dateField = stringField.custom((text: string, helpers) =>
  isCalendarDate(text)
    ? text
    : helpers.message({ custom: '{{#label}} must be a date in YYYY-MM-DD format' }),
);

export const validateDateOrder: Joi.CustomValidator<Partial<DateRange>> = (query, helpers) =>
  query.fromDate && query.toDate && query.fromDate > query.toDate
    ? helpers.message({ custom: 'fromDate must not be after toDate' })
    : query;
