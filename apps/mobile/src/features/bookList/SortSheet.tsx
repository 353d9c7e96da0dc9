import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { Sheet } from '../../components/Sheet';
import { SORT_ORDERS, type SortOrder } from './sortBooks';

interface Props {
  sortOrder: SortOrder;
  onSelect: (sortOrder: SortOrder) => void;
  onClose: () => void;
}

export function SortSheet({ sortOrder, onSelect, onClose }: Props) {
  const { t } = useTranslation('bookList');
  return (
    <Sheet title={t('sortOrders.label')} onClose={onClose}>
      <Panel>
        {SORT_ORDERS.map((option) => (
          <PanelRow
            key={option}
            title={t(`sortOrders.${option}`)}
            subtitle={option === sortOrder ? t('sortOrders.current') : undefined}
            trailing={option === sortOrder && <Icon glyph={Check} color="accent" />}
            onPress={() => {
              onSelect(option);
              onClose();
            }}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
