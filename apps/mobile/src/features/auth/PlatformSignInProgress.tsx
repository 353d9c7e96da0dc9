import type { EmailChallenge } from '@spinehound/types';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { usePalette } from '../../theme/usePalette';
import { describeRequestError } from './describeRequestError';
import { LinkCodeForm } from './LinkCodeForm';
import { useFinishPlatformSignIn } from './useFinishPlatformSignIn';

/** Exchanges the return link's `code` on mount, and shows what that leads to. */
export function PlatformSignInProgress({ code }: { code: string }) {
  const { t } = useTranslation('auth');
  const colors = usePalette();
  const finishSignIn = useFinishPlatformSignIn(code);
  const [challenge, setChallenge] = useState<EmailChallenge>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const hasStarted = useRef(false);

  useEffect(() => {
    // `code` is single-use, and React may run an effect twice.
    if (hasStarted.current) return;
    hasStarted.current = true;
    finishSignIn()
      .then(setChallenge)
      .catch((error: unknown) => setErrorMessage(describeRequestError(error, t)));
  }, [finishSignIn, t]);

  if (errorMessage) {
    return <Notice tone="danger" message={t('complete.failed')} detail={errorMessage} />;
  }
  if (challenge) return <LinkCodeForm email={challenge.codeSentTo} onSubmit={finishSignIn} />;
  return (
    <>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText role="status" color="muted" centered>
        {t('complete.pending')}
      </AppText>
    </>
  );
}
