import { z } from 'zod';

export const idParamsSchema = z.object({ id: z.guid('This isn’t a valid ID.') });
