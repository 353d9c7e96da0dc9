import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { MessagePanel } from '../components/MessagePanel';
import { Screen } from '../components/Screen';
import { useServices } from '../services/useServices';

export function FatalErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const { hideSplashScreen } = useServices();
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);
  return (
    <Screen layout="form" title={t('appName')}>
      <MessagePanel
        tone="danger"
        icon={CircleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('crash.restart')} onPress={() => resetErrorBoundary()} />
      </MessagePanel>
    </Screen>
  );
}
