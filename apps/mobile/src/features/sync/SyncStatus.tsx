import { space } from '@spinehound/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useSyncStatus } from '../../session/useSyncStatus';
import { SyncSheet } from './SyncSheet';
import { useSyncSummary } from './useSyncSummary';

/** A one-line sync status that opens the details. */
export function SyncStatus() {
  const { t } = useTranslation('sync');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = useSyncSummary();
  const count = useSyncStatus().rejections.length;
  const { icon, label, color } =
    count > 0
      ? ({ icon: CircleAlert, label: t('rejected.summary', { count }), color: 'danger' } as const)
      : ({ ...summary, color: summary.isFailure ? 'warning' : 'muted' } as const);

  return (
    <>
      <Touchable
        aria-label={t('statusLabel', { status: label })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.status}
      >
        <Icon glyph={icon} size={16} color={color} />
        <AppText variant="small" color={color} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: space.sm },
  label: { flexShrink: 1 },
});
