import { z } from 'zod';

export const timestampSchema = z.iso.datetime();

const errorSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'Error', description: 'The message names the parameter or the cause.' });

export const ERROR_RESPONSES = { '4xx': errorSchema, '5xx': errorSchema };
