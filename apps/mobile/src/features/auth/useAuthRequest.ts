import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingAction } from '../../hooks/usePendingAction';
import { describeRequestError } from './describeRequestError';

/** Runs one request at a time and keeps its failure as a message for the user. */
export function useAuthRequest() {
  const { t } = useTranslation('auth');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { run, isPending } = usePendingAction((sendRequest: () => Promise<void>) => {
    setErrorMessage(undefined);
    return sendRequest().catch((error: unknown) => setErrorMessage(describeRequestError(error, t)));
  });
  return { runRequest: run, isPending, errorMessage };
}
