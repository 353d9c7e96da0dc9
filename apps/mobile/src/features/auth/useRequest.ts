import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRequestError } from './describeRequestError';

/** Runs one request at a time and keeps its failure as a message for the user. */
export function useRequest() {
  const { t } = useTranslation('auth');
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function runRequest(sendRequest: () => Promise<void>): void {
    if (isPending) return;
    setIsPending(true);
    setErrorMessage(undefined);
    sendRequest()
      .catch((error: unknown) => setErrorMessage(describeRequestError(error, t)))
      .finally(() => setIsPending(false));
  }

  return { runRequest, isPending, errorMessage };
}
