import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

export const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem);
  } catch {
    context.addIssue({ code: 'custom', message: 'Expected a private key in PEM format' });
    return z.NEVER;
  }
});
