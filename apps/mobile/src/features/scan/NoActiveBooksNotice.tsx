import { size, space } from '@spinehound/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { floatingSurface } from './floatingSurface';
import { useOpenBookList } from './useOpenBookList';

export function NoActiveBooksNotice({ pausedCount }: { pausedCount: number }) {
  const { t } = useTranslation('scan');
  const openBookList = useOpenBookList();
  const detail =
    pausedCount > 0 ? t('noActiveBooks.paused', { count: pausedCount }) : t('noActiveBooks.empty');
  return (
    <View style={[floatingSurface, styles.surface]}>
      <Notice tone="accent" message={t('noActiveBooks.title')} detail={detail}>
        <Button label={t('openBookList')} onPress={openBookList} style={styles.button} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { width: '100%', maxWidth: size.dialog, borderWidth: 0 },
  button: { alignSelf: 'flex-start', marginTop: space.sm },
});
