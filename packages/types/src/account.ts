import { z } from 'zod';

export const tierSchema = z.enum(['free', 't10', 't25', 'unlimited']);
export type Tier = z.infer<typeof tierSchema>;

export const bonusSchema = z.object({
  id: z.uuid(),
  grantedAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
});
export type Bonus = z.infer<typeof bonusSchema>;

/** The response of `GET /me`. */
export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  tier: tierSchema,
  tierExpiresAt: z.iso.datetime().nullable(),
  tierAutoRenews: z.boolean(),
  bonuses: z.array(bonusSchema),
  serverTime: z.iso.datetime(),
});
export type Account = z.infer<typeof accountSchema>;
