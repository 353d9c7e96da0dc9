import { useFocusEffect } from '@react-navigation/native';
import { space } from '@spinehound/tokens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { ProgressMeter } from '../../components/ProgressMeter';
import { Section } from '../../components/Section';
import type { OfflineReader } from '../../services/scan';
import { useServices } from '../../services/useServices';

function DownloadProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation('scan');
  return (
    <Panel>
      <PanelRow
        icon={Download}
        title={t('offline.downloading')}
        trailing={<AppText variant="mono">{t('offline.percent', { fraction })}</AppText>}
      />
      <View style={styles.meter}>
        <ProgressMeter label={t('offline.download')} fraction={fraction} />
      </View>
    </Panel>
  );
}

function OfflineDownload({ reader }: { reader: OfflineReader }) {
  const { t } = useTranslation('scan');
  const [isDownloaded, setIsDownloaded] = useState(false);
  const [fraction, setFraction] = useState<number | null>(null);
  const [failure, setFailure] = useState<'failed' | 'unsupported' | null>(null);

  // A scan stores the reader too.
  useFocusEffect(useCallback(() => void reader.isDownloaded().then(setIsDownloaded), [reader]));

  async function downloadReader() {
    setFailure(null);
    try {
      if (!(await reader.isSupported())) return setFailure('unsupported');
      setFraction(0);
      await reader.download(setFraction);
      setIsDownloaded(true);
    } catch {
      setFailure('failed');
    }
    setFraction(null);
  }

  if (fraction !== null) return <DownloadProgress fraction={fraction} />;
  if (isDownloaded) {
    return (
      <Panel role="status">
        <PanelRow
          leading={<Icon glyph={CircleCheck} color="accent" />}
          title={t('offline.ready')}
          subtitle={t('offline.readyHelp')}
        />
      </Panel>
    );
  }
  return (
    <>
      <Panel>
        <PanelRow
          icon={Download}
          title={t('offline.download')}
          subtitle={t('offline.downloadHelp', { megabytes: reader.sizeBytes / 1e6 })}
          onPress={() => void downloadReader()}
        />
      </Panel>
      {failure && <Notice tone="warning" message={t(`offline.${failure}`)} />}
    </>
  );
}

export function OfflineScanningSection() {
  const { t } = useTranslation('scan');
  const { offlineReader } = useServices();
  if (!offlineReader) return null;
  return (
    <Section title={t('offline.title')}>
      <OfflineDownload reader={offlineReader} />
    </Section>
  );
}

const styles = StyleSheet.create({ meter: { padding: space.lg, paddingTop: 0 } });
