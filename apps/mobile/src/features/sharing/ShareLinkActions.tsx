import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showToast } from '../../components/toast/toastQueue';
import { useServices } from '../../services/useServices';

export function ShareLinkActions({ title, url }: { title: string; url: string }) {
  const { t } = useTranslation('sharing', { keyPrefix: 'sheet' });
  const { copyText, sendLink } = useServices();

  function copyLink() {
    copyText(url).then(
      () => showToast({ message: t('copied') }),
      () => showToast({ tone: 'danger', message: t('copyFailed') }),
    );
  }

  function openSystemShareSheet() {
    sendLink?.({ title, url }).catch(() => showToast({ tone: 'danger', message: t('sendFailed') }));
  }

  return (
    <>
      <Button icon={Copy} label={t('copy')} onPress={copyLink} />
      {sendLink && (
        <Button
          variant="secondary"
          icon={Share2}
          label={t('send')}
          onPress={openSystemShareSheet}
        />
      )}
    </>
  );
}
