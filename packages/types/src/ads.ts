import { z } from 'zod';
import { idSchema } from './entities';

export const ticketRequestSchema = z.object({ wantedBookId: idSchema.optional() });
export const ticketResponseSchema = z.object({ ticket: z.string() });
