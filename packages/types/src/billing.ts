import { z } from 'zod';

export const storePlatformSchema = z.enum(['ios', 'android']);
export type StorePlatform = z.infer<typeof storePlatformSchema>;
