import { qrColors, radius, space } from '@spinehound/tokens';
import { shareLinkSchema } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useApiResource } from '../../hooks/useApiResource';
import { useSession } from '../../session/useSession';
import { usePalette } from '../../theme/usePalette';
import { ShareLinkActions } from './ShareLinkActions';

const QR_CODE_SIZE = 208;
/** Scanners need a blank margin of four modules. */
const QR_QUIET_ZONE = 28;

interface Props {
  libraryName: string;
  sharePath: string;
}

/** Asks the server for the link, because its public address can differ from the API's. */
export function ShareLinkPanel({ libraryName, sharePath }: Props) {
  const { t } = useTranslation(['sharing', 'common']);
  const colors = usePalette();
  const link = useApiResource(useSession().api, sharePath, shareLinkSchema);

  if (link.error) {
    return (
      <>
        <Notice tone="danger" message={t('sheet.linkFailed')} />
        <Button variant="secondary" label={t('common:retry')} onPress={link.retryLoad} />
      </>
    );
  }
  if (!link.value) {
    return (
      <ActivityIndicator
        aria-label={t('sheet.loadingLink')}
        color={colors.accent}
        style={styles.qrCode}
      />
    );
  }

  const { url } = link.value;
  return (
    <>
      <View accessible role="img" aria-label={t('sheet.qrCode')} style={styles.qrCode}>
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          quietZone={QR_QUIET_ZONE}
          color={qrColors.foreground}
          backgroundColor={qrColors.background}
        />
      </View>
      <AppText selectable variant="mono" color="muted" centered>
        {url}
      </AppText>
      <ShareLinkActions title={libraryName} url={url} />
    </>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    width: QR_CODE_SIZE,
    height: QR_CODE_SIZE,
    marginTop: space.sm,
    borderRadius: radius.medium,
    overflow: 'hidden',
  },
});
