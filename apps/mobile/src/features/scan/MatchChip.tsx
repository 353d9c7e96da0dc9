import { radius, space } from '@spinehound/tokens';
import type { WantedBook } from '@spinehound/types';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { GeneratedCover } from '../../components/GeneratedCover';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useEntranceAnimation } from '../../components/useEntranceAnimation';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function MatchChip({ book, onPress }: { book: WantedBook; onPress: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation('scan');
  const entrance = useEntranceAnimation(space.lg);
  const isFound = Boolean(book.lastFoundAt);
  return (
    <Animated.View style={entrance}>
      <Touchable onPress={onPress} style={styles.chip}>
        <GeneratedCover title={book.title} width={30} />
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={1}>
            {book.title}
          </AppText>
          <View style={styles.status}>
            {isFound && <Icon glyph={Check} size={14} color="match" />}
            <AppText variant="small" color={isFound ? 'match' : 'muted'} style={styles.text}>
              {t(isFound ? 'matches.found' : 'matches.markFound')}
            </AppText>
          </View>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: 260,
    padding: space.sm,
    paddingEnd: space.lg,
    borderWidth: 1,
    borderRadius: radius.medium,
    borderColor: colors.match,
    backgroundColor: colors.surface,
    outlineOffset: -3,
  },
  text: { flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
