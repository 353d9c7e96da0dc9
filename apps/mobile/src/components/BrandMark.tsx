import { MARK_SVG, space } from '@spinehound/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from './AppText';

export function BrandMark({ size = 32, showName }: { size?: number; showName?: boolean }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('appName')} style={styles.brand}>
      <SvgXml xml={MARK_SVG} width={size} height={size} />
      {showName && <AppText variant="heading">{t('appName')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
