import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { Catalog } from './useCatalog';

/** Explains why no plan can be bought. */
export function CatalogNotice({ catalog }: { catalog: Catalog }) {
  const { t } = useTranslation(['billing', 'common']);
  switch (catalog.state) {
    case 'ready':
    case 'loading':
      return null;
    case 'phoneOnly':
      return <Notice icon={Smartphone} message={t('list.phoneOnly')} />;
    case 'offline':
      return <Notice icon={WifiOff} message={t('list.offline')} />;
    case 'notForSale':
      return <Notice message={t('list.notForSale')} />;
    case 'otherStore':
      return <Notice message={t('list.otherStore', { store: t(`stores.${catalog.platform}`) })} />;
    case 'loadFailed':
      return (
        <Notice tone="danger" message={t('list.loadFailed')}>
          <Button variant="secondary" label={t('common:retry')} onPress={catalog.retryLoad} />
        </Notice>
      );
  }
}
