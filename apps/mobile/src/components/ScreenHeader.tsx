import { space } from '@spinehound/tokens';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWindowClass } from '../responsive/useWindowClass';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, actions, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const isCompact = useWindowClass() === 'compact';
  return (
    <View style={[styles.header, !isCompact && styles.wideHeader]}>
      {onBack && (
        <IconAction label={t('back')} icon={ArrowLeft} variant="filled" onPress={onBack} />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? <AppText color="muted">{subtitle}</AppText> : null}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.lg,
    paddingBottom: space.md,
  },
  wideHeader: { paddingTop: space.xxl, paddingBottom: space.lg },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
