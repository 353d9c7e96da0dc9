import type { ShelfLocation } from '@spinehound/logic';
import type { Library } from '@spinehound/types';
import Check from 'lucide-react-native/icons/check';
import LibraryIcon from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Panel } from '../../../components/Panel';
import { PanelRow } from '../../../components/PanelRow';
import { Section } from '../../../components/Section';
import { useLibraryShelves } from '../useLibraryShelves';

interface Props {
  library: Library;
  currentShelfId?: string;
  onSelect: (location: ShelfLocation) => void;
  onNewShelf: () => void;
}

/** The shelves of one library, as rows to pick from. */
export function ShelfOptions({ library, currentShelfId, onSelect, onNewShelf }: Props) {
  const { t } = useTranslation('libraries');
  const { id: libraryId, name: libraryName } = library;
  const shelves = useLibraryShelves(libraryId);
  return (
    <Section title={libraryName}>
      <Panel role="group" aria-label={libraryName}>
        {shelves.map(({ id: shelfId, name: shelfName }) => (
          <PanelRow
            key={shelfId}
            icon={LibraryIcon}
            title={shelfName}
            subtitle={shelfId === currentShelfId ? t('picker.current') : undefined}
            trailing={shelfId === currentShelfId && <Icon glyph={Check} color="accent" />}
            onPress={() => onSelect({ libraryId, libraryName, shelfId, shelfName })}
          />
        ))}
        <PanelRow icon={Plus} title={t('shelf.new')} onPress={onNewShelf} />
      </Panel>
    </Section>
  );
}
