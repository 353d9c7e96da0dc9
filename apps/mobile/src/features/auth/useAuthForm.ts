import { EMAIL_CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@spinehound/types';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { useAuthRequest } from './useAuthRequest';

type FieldTexts = Partial<Record<'email' | 'password' | 'code', string>>;

function describePasswordError(password: string | undefined, t: TFunction<'auth'>): string {
  if (!password) return t('fieldErrors.passwordMissing');
  return password.length > MAX_PASSWORD_LENGTH
    ? t('fieldErrors.passwordTooLong', { maxLength: MAX_PASSWORD_LENGTH })
    : t('fieldErrors.passwordTooShort', { minLength: MIN_PASSWORD_LENGTH });
}

/** Validates `values` with the server's `schema`. Field errors appear after the first submit. */
export function useAuthForm<Values extends FieldTexts>(
  schema: ZodType<Values>,
  values: Values,
  onSubmit: (values: Values) => Promise<void>,
) {
  const { t } = useTranslation('auth');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { runRequest, isPending, errorMessage } = useAuthRequest();

  const result = schema.safeParse(values);
  const visibleIssues = hasSubmitted && !result.success ? result.error.issues : [];
  const invalidFields = new Set(visibleIssues.map(({ path }) => path[0]));

  const fieldErrors: FieldTexts = {};
  if (invalidFields.has('email')) fieldErrors.email = t('fieldErrors.email');
  if (invalidFields.has('code')) {
    fieldErrors.code = t('fieldErrors.code', { length: EMAIL_CODE_LENGTH });
  }
  if (invalidFields.has('password')) {
    fieldErrors.password = describePasswordError(values.password, t);
  }

  /** Shows the field errors, and returns the parsed values if there are none. */
  function validateForm(): Values | undefined {
    setHasSubmitted(true);
    return result.data;
  }

  function submitForm(): void {
    const parsedValues = validateForm();
    if (parsedValues) runRequest(() => onSubmit(parsedValues));
  }

  return { validateForm, submitForm, fieldErrors, isPending, errorMessage };
}
