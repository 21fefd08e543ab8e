import { z } from 'zod';
import { failWithMessage } from '../validation.js';

export const idParamsSchema = z.object({ id: z.guid(failWithMessage('fields.invalidId')) });
