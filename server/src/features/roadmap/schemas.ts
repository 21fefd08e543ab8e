import { z } from 'zod';
import { roadmapStatus } from '../../database/tables.js';

export const roadmapStatusSchema = z.enum(roadmapStatus.enumValues).meta({ id: 'RoadmapStatus' });

export const roadmapItemSchema = z
    .object({
        id: z.guid(),
        title: z.string(),
        description: z.string(),
        status: roadmapStatusSchema,
        voteCount: z.int(),
        hasVoted: z.boolean().describe('Always false without a bearer token.'),
    })
    .meta({ id: 'RoadmapItem' });

export const roadmapSchema = z
    .object({ items: z.array(roadmapItemSchema).describe('In progress, planned, then done; most votes first.') })
    .meta({ id: 'Roadmap' });

export type RoadmapStatus = z.output<typeof roadmapStatusSchema>;
export type RoadmapItem = z.output<typeof roadmapItemSchema>;
