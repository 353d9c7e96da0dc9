import type { Rejection } from '@spinehound/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast/toastQueue';
import { useSession } from '../../session/useSession';
import { RejectionCard } from './RejectionCard';

// An import past the account's limit can be rejected thousands of rows at a time.
const PAGE_SIZE = 25;

export function RejectionList({ rejections }: { rejections: readonly Rejection[] }) {
  const { t } = useTranslation('sync');
  const { dismissRejections } = useSession();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function clearList() {
    dismissRejections(rejections.map((rejection) => rejection.editId)).catch(() =>
      showToast({ tone: 'danger', message: t('rejected.clearFailed') }),
    );
  }

  return (
    <>
      <Notice
        tone="danger"
        message={t('rejected.summary', { count: rejections.length })}
        detail={t('rejected.help')}
      />
      {rejections.slice(0, visibleCount).map((rejection) => (
        <RejectionCard key={rejection.editId} rejection={rejection} />
      ))}
      {rejections.length > visibleCount && (
        <Button
          variant="text"
          label={t('rejected.more')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Button variant="secondary" label={t('rejected.clear')} onPress={clearList} />
    </>
  );
}
