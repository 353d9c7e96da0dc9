import { radius, space } from '@spinehound/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface Props {
  name: string;
  bookCount: number;
  actions?: ReactNode;
}

export function ShelfHeader({ name, bookCount, actions }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('libraries');
  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="subheading">
            {name}
          </AppText>
          <AppText variant="mono" color="muted">
            {t('bookCount', { count: bookCount })}
          </AppText>
        </View>
        {actions}
      </View>
      {bookCount === 0 && (
        <View style={styles.emptyShelf}>
          <AppText color="muted" centered>
            {t('shelf.empty')}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.xl,
    paddingBottom: space.sm,
  },
  titles: { flex: 1 },
  emptyShelf: {
    padding: space.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.medium,
  },
}));
