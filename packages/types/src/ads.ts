import { z } from 'zod';

export const ticketRequestSchema = z.object({ wantedBookId: z.uuid().optional() });
export const ticketResponseSchema = z.object({ ticket: z.string() });
