import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { Sheet } from '../../components/Sheet';
import { SwitchControl } from '../../components/SwitchControl';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useIsOnline } from '../../session/useIsOnline';
import { useLibraries } from '../../session/useRows';
import { useSession } from '../../session/useSession';
import { ShareLinkPanel } from './ShareLinkPanel';

export function ShareSheet({ libraryId, onClose }: { libraryId: string; onClose: () => void }) {
  const { t } = useTranslation('sharing', { keyPrefix: 'sheet' });
  const { api, flush } = useSession();
  const isOnline = useIsOnline();
  const library = useLibraries().find(({ id }) => id === libraryId);
  /** The value of the switch that the last request failed to set. */
  const [failedValue, setFailedValue] = useState<boolean | null>(null);
  const sharePath = `/libraries/${libraryId}/share`;

  const toggle = usePendingAction(async (shouldShare: boolean) => {
    setFailedValue(null);
    try {
      if (shouldShare) {
        // The library or its latest books may exist only on this device.
        await flush();
        await api.post(sharePath);
      } else {
        await api.delete(sharePath);
      }
      // Pulls the library's row, which the switch shows.
      await flush();
    } catch {
      setFailedValue(shouldShare);
    }
  });

  if (!library) return null;
  const { name, shared, shareToken } = library;
  const state = shared ? 'on' : 'off';
  return (
    <Sheet title={t('title', { name })} onClose={onClose}>
      <Panel>
        <PanelRow
          title={t('toggle')}
          subtitle={t(toggle.isPending ? `${state}.switching` : `${state}.help`)}
          trailing={
            <SwitchControl
              label={t('toggle')}
              value={shared}
              disabled={!isOnline}
              onValueChange={toggle.run}
            />
          }
        />
      </Panel>
      {failedValue === !shared && <Notice tone="danger" message={t(`${state}.switchFailed`)} />}
      {!isOnline && <Notice icon={WifiOff} message={t('offline')} detail={t('offlineHelp')} />}
      {isOnline && shareToken && (
        <ShareLinkPanel key={shareToken} libraryName={name} sharePath={sharePath} />
      )}
    </Sheet>
  );
}
