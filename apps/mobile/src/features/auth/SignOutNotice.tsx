import type { SignOutReason } from '@spinehound/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ConfirmRemoveBooksSheet } from './ConfirmRemoveBooksSheet';

/** Says why the server ended the session, and offers to wipe the replica of a missing account. */
export function SignOutNotice({ reason }: { reason: SignOutReason }) {
  const { t } = useTranslation('auth');
  const [isConfirming, setIsConfirming] = useState(false);
  const isAccountMissing = reason === 'accountMissing' || reason === 'accountMissingNeedsProof';
  return (
    <>
      <Notice message={t(`signOutReasons.${reason}`)}>
        {isAccountMissing && (
          <Button
            variant="secondary"
            label={t('removeBooks.label')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Notice>
      {isAccountMissing && isConfirming && (
        <ConfirmRemoveBooksSheet onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
