import * as z from 'zod/mini';
import { recordFields } from './stamp';

/** The log of a tech help email. One about a job is logged with its estimate too. */
export const helpRequestSchema = z.object({ ...recordFields, to: z.string() });
