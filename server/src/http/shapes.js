// The parts that request and response schemas share. A response holds only what its schema names.
import { LARGEST_PAGE } from '@freelancer-client-work/rules';
import { z } from 'zod';

const DEFAULT_PAGE = 20;

export const uuid = z.string().meta({ format: 'uuid' });
export const time = z.string().meta({ description: 'ISO 8601, UTC' });
export const date = z.string().meta({ description: 'YYYY-MM-DD' });
export const money = z.string().meta({ description: 'An amount with two decimals' });
export const count = z.number().int();
export const person = z.object({ id: uuid, displayName: z.string() });

export const listOf = (record) =>
  z.object({ items: z.array(record), nextCursor: z.string().nullable() });

export const pageSize = (size) =>
  z.coerce
    .number('The limit must be a number.')
    .int('The limit must be a whole number.')
    .min(1, 'The limit must be at least 1.')
    .overwrite((limit) => Math.min(limit, LARGEST_PAGE))
    .default(size);

/** The `cursor` and `limit` of a list. The cursor comes out as a list of `keys` whole numbers. */
export const paging = (keys = 1) => ({
  cursor: z
    .string()
    .regex(new RegExp(`^\\d{1,15}(\\.\\d{1,15}){${keys - 1}}$`), 'That cursor is not valid.')
    .transform((cursor) => cursor.split('.').map(Number))
    .optional(),
  limit: pageSize(DEFAULT_PAGE),
});

export const failure = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

/** An optional filter on a status. */
export const oneOf = (values) => z.enum(values, `Choose one of: ${values.join(', ')}.`).optional();
