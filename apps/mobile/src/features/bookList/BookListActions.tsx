import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconAction } from '../../components/IconAction';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { Sheet } from '../../components/Sheet';
import { useWindowClass } from '../../responsive/useWindowClass';
import { useSyncStatus } from '../../session/useSyncStatus';
import { useExportBookList } from './useExportBookList';

interface Props {
  hasBooks: boolean;
  onAdd: () => void;
  onImport: () => void;
}

/** The header's buttons. Wide windows need no Add button, since they show `QuickAddForm`. */
export function BookListActions({ hasBooks, onAdd, onImport }: Props) {
  const { t } = useTranslation('bookList');
  const isCompact = useWindowClass() === 'compact';
  const exportBooks = useExportBookList();
  // An export during the first sync would be incomplete.
  const canExport = useSyncStatus().hasSynced && hasBooks;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);

  if (!isCompact) {
    return (
      <>
        <Button variant="secondary" icon={ListPlus} label={t('import')} onPress={onImport} />
        <Button
          variant="secondary"
          icon={Download}
          label={t('export')}
          disabled={!canExport}
          onPress={() => void exportBooks()}
        />
      </>
    );
  }

  return (
    <>
      <IconAction
        label={t('menu.title')}
        icon={Ellipsis}
        variant="filled"
        onPress={() => setIsMenuOpen(true)}
      />
      <IconAction label={t('addBook')} icon={Plus} variant="primary" onPress={onAdd} />
      {isMenuOpen && (
        <Sheet title={t('menu.title')} onClose={closeMenu}>
          <Panel>
            <PanelRow
              icon={ListPlus}
              title={t('menu.import')}
              subtitle={t('menu.importHint')}
              onPress={() => {
                closeMenu();
                onImport();
              }}
            />
            {/* iOS presents the share sheet on this modal, so it must stay open until the end. */}
            <PanelRow
              icon={Download}
              title={t('menu.export')}
              subtitle={t('menu.exportHint')}
              disabled={!canExport}
              onPress={() => void exportBooks().then(closeMenu)}
            />
          </Panel>
        </Sheet>
      )}
    </>
  );
}
