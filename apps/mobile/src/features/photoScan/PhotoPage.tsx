import { radius, space } from '@spinehound/tokens';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { usePalette } from '../../theme/usePalette';
import { SpineOverlay, type OverlaySpine } from '../scan/overlay/SpineOverlay';
import type { MatchedPhoto } from './useMatchedPhotos';

interface Props extends MatchedPhoto {
  label: string;
  onRetry: () => void;
}

export function PhotoPage({ status, photo, reads, matches, failure, label, onRetry }: Props) {
  const { t } = useTranslation('photoScan');
  const colors = usePalette();
  const spines = useMemo<OverlaySpine[]>(
    () =>
      reads.map(({ corners }, id) => ({
        id,
        corners,
        match: matches.find((match) => match.corners === corners) ?? null,
      })),
    [reads, matches],
  );

  return (
    <View style={styles.page}>
      {photo && (
        <>
          <Image
            alt={label}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
          <SpineOverlay spines={spines} frameSize={photo} resizeMode="contain" />
        </>
      )}
      {status === 'pending' && (
        <Panel style={styles.spinner}>
          <ActivityIndicator aria-hidden color={colors.accent} />
        </Panel>
      )}
      {failure && (
        <Panel padded role="alert" style={styles.failure}>
          <Icon glyph={ImageOff} size={28} color="danger" />
          <AppText color="muted" centered>
            {t(`failures.${failure}`)}
          </AppText>
          <Button variant="secondary" icon={RotateCw} label={t('retry')} onPress={onRetry} />
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.sm },
  spinner: { padding: space.md, borderRadius: radius.pill },
  failure: { alignItems: 'center', maxWidth: '100%' },
});
