import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  loading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  loading,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="muted">{message}</AppText>
      {children}
      <Button variant="danger" label={confirmLabel} loading={loading} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
