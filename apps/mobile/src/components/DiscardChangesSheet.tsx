import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from './ConfirmationSheet';

interface Props {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({ onDiscard, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
