import { z } from 'zod';
import { idSchema } from './entities';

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
  /** Absent from what release 1.0.0 sent and stored. */
  isEmailVerified: z.boolean().optional(),
  tier: tierSchema,
  tierExpiresAt: z.iso.datetime().nullable(),
  tierAutoRenews: z.boolean(),
  bonuses: z.array(bonusSchema),
  serverTime: z.iso.datetime(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountStatusRequestSchema = z.object({ accountId: idSchema });

/** `missing` means that the server has no record of the account, as after restoring a backup. */
export const accountStatusResponseSchema = z.object({
  status: z.enum(['active', 'deleted', 'missing']),
});
export type AccountStatus = z.infer<typeof accountStatusResponseSchema>['status'];
