import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const EMAIL_CODE_LENGTH = 8;
export const EMAIL_CODE_LIFETIME_MINUTES = 15;

const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 200;

// zod's default pattern refuses valid addresses such as "r&d@example.com". HTML's pattern accepts
// a domain without a dot, which is a typing error here.
const emailFormatSchema = z.email({ pattern: z.regexes.html5Email, abort: true }).regex(/@.+\./);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(emailFormatSchema);
const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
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

/** Both steps of a reset share one route. */
export const resetRequestSchema = passwordResetSchema
  .partial({ code: true, password: true })
  .refine(
    ({ code, password }) => (code === undefined) === (password === undefined),
    'Expected both code and password, or neither',
  );

export const providerNameSchema = z.enum(['apple', 'google']);
export type ProviderName = z.infer<typeof providerNameSchema>;

export const providerListSchema = z.object({ providers: z.array(providerNameSchema) });

/** Selects one of the two fixed links to which a platform sign-in returns. */
export const signInClientSchema = z.enum(['phone', 'web']);
export type SignInClient = z.infer<typeof signInClientSchema>;

export const APP_LINK_SCHEME = 'spinehound';
export const SIGN_IN_RETURN_PATH = 'sign-in/complete';

export const platformStartRequestSchema = z.object({
  provider: providerNameSchema,
  client: signInClientSchema,
});

export const platformStartResponseSchema = z.object({
  authorizationUrl: z.string(),
  secret: z.string(),
});
export type PlatformStartResponse = z.infer<typeof platformStartResponseSchema>;

export const platformSignInRequestSchema = z.object({
  code: tokenSchema,
  secret: tokenSchema,
  emailCode: emailCodeSchema.optional(),
});
export type PlatformSignInRequest = z.infer<typeof platformSignInRequestSchema>;

export const platformTokensSchema = tokenPairSchema.extend({ isPasswordRemoved: z.boolean() });
export type PlatformTokens = z.infer<typeof platformTokensSchema>;

export const emailChallengeSchema = z.object({ codeSentTo: z.string() });
export type EmailChallenge = z.infer<typeof emailChallengeSchema>;
