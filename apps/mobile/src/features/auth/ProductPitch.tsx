import { space } from '@spinehound/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { useWindowClass } from '../../responsive/useWindowClass';
import { ShelfIllustration } from './ShelfIllustration';

export function ProductPitch() {
  const { t } = useTranslation('auth');
  const isCompact = useWindowClass() === 'compact';
  return (
    <View style={styles.pitch}>
      <BrandMark size={isCompact ? 32 : 40} showName />
      <ShelfIllustration />
      <View style={styles.text}>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
          {t('pitch.headline')}
        </AppText>
        {!isCompact && <AppText color="muted">{t('pitch.detail')}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ pitch: { gap: space.lg }, text: { gap: space.sm } });
