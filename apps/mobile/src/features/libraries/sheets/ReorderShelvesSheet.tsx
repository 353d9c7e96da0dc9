import { moveShelf } from '@spinehound/logic';
import { space } from '@spinehound/tokens';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconAction } from '../../../components/IconAction';
import { Panel } from '../../../components/Panel';
import { PanelRow } from '../../../components/PanelRow';
import { Sheet } from '../../../components/Sheet';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useLibraryShelves } from '../useLibraryShelves';

interface Props {
  libraryId: string;
  onClose: () => void;
}

export function ReorderShelvesSheet({ libraryId, onClose }: Props) {
  const { t } = useTranslation('libraries');
  const saveChanges = useSaveChanges();
  const shelves = useLibraryShelves(libraryId);
  return (
    <Sheet title={t('shelf.reorder')} onClose={onClose}>
      <Panel>
        {shelves.map(({ id, name }, index) => (
          <PanelRow
            key={id}
            title={name}
            trailing={
              <View style={styles.arrows}>
                <IconAction
                  variant="filled"
                  icon={ArrowUp}
                  label={t('shelf.moveUp', { name })}
                  disabled={index === 0}
                  onPress={() => void saveChanges(moveShelf(shelves, index, index - 1))}
                />
                <IconAction
                  variant="filled"
                  icon={ArrowDown}
                  label={t('shelf.moveDown', { name })}
                  disabled={index === shelves.length - 1}
                  onPress={() => void saveChanges(moveShelf(shelves, index, index + 1))}
                />
              </View>
            }
          />
        ))}
      </Panel>
      <Button label={t('shelf.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', gap: space.sm, marginVertical: -space.xs, marginEnd: -space.sm },
});
