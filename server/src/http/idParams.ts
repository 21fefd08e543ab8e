import { z } from 'zod';
import { failWith } from '../validation.js';

export const idParamsSchema = z.object({ id: z.guid(failWith('fields.invalidId')) });
