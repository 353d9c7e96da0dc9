import { space } from '@spinehound/tokens';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../theme/createThemedStyles';

const DELETE_THRESHOLD = 110;

interface Props {
  /** Changes when the list recycles this row for another item. */
  itemId: string;
  /** Resolves to whether the item was deleted. */
  onDelete: () => Promise<boolean>;
}

function DeleteBackground() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.deleteBackground}>
      <Icon glyph={Trash} color="onDanger" />
      <AppText variant="strong" color="onDanger">
        {t('delete')}
      </AppText>
    </View>
  );
}

export function DeletableRow({ itemId, onDelete, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedItemId, setSwipedItemId] = useState<string | null>(null);
  const isSwiping = swipedItemId === itemId;
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  async function deleteItem(): Promise<void> {
    // A swipe that began before the row was recycled belongs to another item.
    const isDeleted = isSwiping && (await onDelete());
    if (!isDeleted) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={() => (
        <View style={styles.actions}>{isSwiping && <DeleteBackground />}</View>
      )}
      onSwipeableOpenStartDrag={() => setSwipedItemId(itemId)}
      onSwipeableOpen={() => void deleteItem()}
      onSwipeableClose={() => setSwipedItemId(null)}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.background },
  actions: { flex: 1 },
  deleteBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.xl,
    backgroundColor: colors.danger,
  },
}));
