import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const EMAIL_CODE_LENGTH = 8;
export const EMAIL_CODE_LIFETIME_MINUTES = 15;

const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 200;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const emailCodeSchema = z.string().trim().length(EMAIL_CODE_LENGTH).regex(/^\d+$/);
const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const loginRequestSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof loginRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: tokenSchema });

export const resetCodeRequestSchema = z.object({ email: emailSchema });
export const passwordResetSchema = signUpRequestSchema.extend({ code: emailCodeSchema });
export type PasswordReset = z.infer<typeof passwordResetSchema>;
